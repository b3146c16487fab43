import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { getExistingFile, runWriteOperation } from './fileErrors';
import { convertToAppError, ErrorCode } from '../domain/errors';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** iOS takes `margins` as an option and Android as CSS. With both, iOS could apply them twice. */
function createPlatformOptions(html, margins) {
  if (Platform.OS === 'ios') {
    return { html, margins };
  }
  const { top, right, bottom, left } = margins;
  const pageRule = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return {
    html: html.replace('</head>', `<style>${pageRule}</style></head>`),
    // The WebView's default follows the system font scale.
    textZoom: 100,
  };
}

export const printer = {
  async printToFile({ html, width, height, margins }) {
    const { uri } = await runWriteOperation(
      () => printToFileAsync({ width, height, ...createPlatformOptions(html, margins) }),
      { requiredBytes: html.length, fallbackCode: ErrorCode.PRINT_FAILED },
    );
    return uri;
  },

  async printFile(uri) {
    // Android reads the file after the dialog has opened, and crashes if it is missing.
    getExistingFile(uri);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== IOS_CANCELLATION_CODE) {
        throw convertToAppError(error, ErrorCode.PRINT_FAILED);
      }
    }
  },
};
