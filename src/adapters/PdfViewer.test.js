import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfViewer } from './PdfViewer';

// react-native-pdf's own JavaScript runs; only its native side is absent.
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() },
}));

const FILE_NAME = 'Nguyễn, #1 100%.pdf';

function renderViewer() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfViewer uri={`file:///cache/${encodeURIComponent(FILE_NAME)}`} {...callbacks} />);
  const nativeView = screen.root.find((node) => typeof node.type === 'string' && node.props.path);
  const emitMessage = (message) => fireEvent(nativeView, 'change', { nativeEvent: { message } });
  return { ...callbacks, path: nativeView.props.path, emitMessage };
}

test('passes a path that the native view resolves to the file', () => {
  const { path } = renderViewer();

  // The iOS view decodes the path once more.
  expect(Platform.OS === 'ios' ? decodeURIComponent(path) : path).toBe(`/cache/${FILE_NAME}`);
});

test('reports only the page count', () => {
  const { onLoad, emitMessage } = renderViewer();

  emitMessage('loadComplete|12|595|842|[]');

  expect(onLoad.mock.calls).toEqual([[12]]);
});

test('reports a locked file as PDF_UNREADABLE', () => {
  const { onError, emitMessage } = renderViewer();

  emitMessage('error|Password required or incorrect password.');

  expect(onError.mock.lastCall[0].code).toBe('PDF_UNREADABLE');
});
