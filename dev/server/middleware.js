const { buffer } = require('node:stream/consumers');

const { getPdfPageSizes, renderPdfPage } = require('./pdfRendering');
const { printHtmlToPdf } = require('./printing');
const { recognizeImageText } = require('./textRecognition');

const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const ENDPOINTS = new Map([
  [
    '/dev-api/print',
    async (body, options) => {
      const pdfBytes = await printHtmlToPdf({ ...options, html: body.toString() });
      return Buffer.from(pdfBytes).toString('base64');
    },
  ],
  ['/dev-api/pdf-page-sizes', getPdfPageSizes],
  ['/dev-api/pdf-page', renderPdfPage],
  ['/dev-api/recognize-text', recognizeImageText],
]);

// The errors of pdf.js, then of Tesseract, that the input file causes.
const INPUT_ERROR_PATTERN =
  /^(InvalidPDF|Password|UnknownError)Exception|Invalid page request|attempting to read image/;

// The Host check refuses a foreign name that resolves to loopback (DNS rebinding). Browsers send
// Origin with every cross-origin POST, so a request without it does not come from a foreign page.
function isTrustedRequest({ socket, headers }) {
  return (
    LOOPBACK_ADDRESSES.has(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    [undefined, `http://${headers.host}`].includes(headers.origin)
  );
}

function sendJson(response, body) {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function runEndpoint(endpoint, { request, response, query }) {
  try {
    const options = JSON.parse(new URLSearchParams(query).get('options'));
    sendJson(response, { result: await endpoint(await buffer(request), options) });
  } catch (error) {
    const errorMessage = String(error);
    if (INPUT_ERROR_PATTERN.test(errorMessage)) {
      sendJson(response, { errorMessage });
    } else {
      response.writeHead(500, { 'Content-Type': 'text/plain; charset=utf-8' }).end(errorMessage);
    }
  }
}

/**
 * Serves the endpoints that replace native libraries. A request carries the input file as its body
 * and JSON in the `options` query parameter. The response is `{ result }` or `{ errorMessage }`,
 * both with status 200: a locked PDF is an expected outcome, and browsers log every error status.
 * A failure that the input did not cause has status 500.
 */
async function handleDevRequest(request, response, next) {
  const [pathname, query] = request.url.split('?');
  const endpoint = ENDPOINTS.get(pathname);
  if (!endpoint) {
    next();
  } else if (!isTrustedRequest(request)) {
    response.writeHead(403).end('Only same-origin requests on loopback are accepted.');
  } else if (request.method !== 'POST') {
    response.writeHead(405, { Allow: 'POST' }).end();
  } else {
    await runEndpoint(endpoint, { request, response, query });
  }
}

module.exports = { handleDevRequest };
