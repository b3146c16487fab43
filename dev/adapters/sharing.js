import { getEntryName } from './opfs';

/** Both Share and Save download the file. */
export function createSharing(fileSystem) {
  async function downloadFile({ uri, mimeType }) {
    const fileName = getEntryName(uri);
    const blob = new Blob([await fileSystem.readBytes(uri)], { type: mimeType });
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return fileName;
  }

  return {
    shareFile: async (file) => {
      await downloadFile(file);
    },
    saveFile: downloadFile,
  };
}
