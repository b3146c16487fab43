// The functions of dev/server/, called over HTTP.
import { decodeBase64 } from './base64';

async function callEndpoint(endpointName, content, options = {}) {
  const query = new URLSearchParams({ options: JSON.stringify(options) });
  const response = await fetch(`/dev-api/${endpointName}?${query}`, {
    method: 'POST',
    body: new Blob([content]),
  });
  if (!response.ok) {
    throw new Error(`${endpointName} responded with status ${response.status}`);
  }
  const { result, errorMessage } = await response.json();
  if (errorMessage !== undefined) {
    throw new Error(errorMessage);
  }
  return result;
}

export async function printHtmlToPdf({ html, ...pageOptions }) {
  return decodeBase64(await callEndpoint('print', html, pageOptions));
}

export const getPdfPageSizes = (bytes) => callEndpoint('pdf-page-sizes', bytes);
export const renderPdfPage = (bytes, options) => callEndpoint('pdf-page', bytes, options);
export const recognizeImageText = (bytes) => callEndpoint('recognize-text', bytes);
