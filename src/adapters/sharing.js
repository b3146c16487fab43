import { shareAsync } from 'expo-sharing';

import { copyUnderUnusedName } from './copyUnderUnusedName';
import { getExistingFile, runWriteOperation } from './fileErrors';
import { pickDirectory } from './pickDirectory';

export const sharing = {
  async shareFile({ uri, mimeType }) {
    // Android opens the share sheet for a missing file, and the receiving app then fails.
    getExistingFile(uri);
    await shareAsync(uri, { mimeType });
  },

  // A copy has no MIME type parameter: both platforms derive the type from the extension.
  async saveFile({ uri }) {
    const sourceFile = getExistingFile(uri);
    const directory = await pickDirectory();
    if (!directory) {
      return null;
    }
    return runWriteOperation(() => copyUnderUnusedName(sourceFile, directory), {
      requiredBytes: sourceFile.size,
    });
  },
};
