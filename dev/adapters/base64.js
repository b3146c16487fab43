export function decodeBase64(base64) {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let byteIndex = 0; byteIndex < bytes.length; byteIndex += 1) {
    bytes[byteIndex] = binaryText.charCodeAt(byteIndex);
  }
  return bytes;
}

export function getDataUrlBase64(dataUrl) {
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export function readBlobAsBase64(blob) {
  return new Promise((resolve, reject) => {
    const fileReader = new FileReader();
    fileReader.onload = () => resolve(getDataUrlBase64(fileReader.result));
    fileReader.onerror = () => reject(fileReader.error);
    fileReader.readAsDataURL(blob);
  });
}
