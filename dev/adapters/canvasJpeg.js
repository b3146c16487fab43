import { decodeBase64, getDataUrlBase64 } from './base64';

/** Returns the JPEG bytes of what `drawContent(context)` draws on a white canvas. */
export function drawJpeg({ width, height, quality }, drawContent) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  drawContent(context);
  // `toBlob` waits for idle time, which can take a second per image.
  return decodeBase64(getDataUrlBase64(canvas.toDataURL('image/jpeg', quality)));
}
