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

// The Host check refuses a foreign name that resolves to loopback (DNS rebinding).
function isSameOriginLoopbackRequest({ socket, headers }) {
  return (
    LOOPBACK_ADDRESSES.has(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

async function runEndpoint(endpoint, request, query) {
  try {
    const options = JSON.parse(new URLSearchParams(query).get('options'));
    return { result: await endpoint(await buffer(request), options) };
  } catch (error) {
    return { errorMessage: error?.message ?? String(error) };
  }
}

/**
 * Serves the endpoints that replace native libraries. A request carries the input file as its body
 * and JSON in the `options` query parameter. The response is `{ result }` or `{ errorMessage }`,
 * both with status 200: a locked PDF is an expected outcome, and browsers log every error status.
 */
async function handleDevRequest(request, response, next) {
  const [pathname, query] = request.url.split('?');
  const endpoint = ENDPOINTS.get(pathname);
  if (!endpoint) {
    next();
  } else if (!isSameOriginLoopbackRequest(request)) {
    response.writeHead(403).end('Only same-origin requests on loopback are accepted.');
  } else if (request.method !== 'POST') {
    response.writeHead(405, { Allow: 'POST' }).end();
  } else {
    const outcome = await runEndpoint(endpoint, request, query);
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(outcome));
  }
}

module.exports = { handleDevRequest };
