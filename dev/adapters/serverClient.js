// The functions of dev/server/, called over HTTP.
import { decodeBase64 } from './base64';
import { notifyServerListeners, ServerFailure } from './serverFailures';

async function postRequest(endpointName, content, options) {
  const query = new URLSearchParams({ options: JSON.stringify(options) });
  const response = await fetch(`/dev-api/${endpointName}?${query}`, {
    method: 'POST',
    body: new Blob([content]),
  });
  if (!response.ok) {
    throw new Error(`status ${response.status}. ${await response.text()}`);
  }
  return response.json();
}

/** Rejects with a ServerFailure, or with a plain Error if `content` is unreadable. */
async function callEndpoint(endpointName, content, options = {}) {
  const outcome = await postRequest(endpointName, content, options).catch((error) => {
    const failure = new ServerFailure(`/dev-api/${endpointName}: ${error.message}`);
    notifyServerListeners(failure);
    throw failure;
  });
  notifyServerListeners(null);
  if (outcome.errorMessage !== undefined) {
    throw new Error(outcome.errorMessage);
  }
  return outcome.result;
}

export async function printHtmlToPdf({ html, ...pageOptions }) {
  return decodeBase64(await callEndpoint('print', html, pageOptions));
}

export const getPdfPageSizes = (bytes) => callEndpoint('pdf-page-sizes', bytes);
export const renderPdfPage = (bytes, options) => callEndpoint('pdf-page', bytes, options);
export const recognizeImageText = (bytes) => callEndpoint('recognize-text', bytes);
