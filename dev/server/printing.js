const { chromium } = require('playwright-core');

const { findChromium } = require('./findChromium');
const { createLazyResource } = require('./lazyResource');

const POINTS_PER_INCH = 72;

const { getResource: getChromium, releaseResource: closeChromium } = createLazyResource({
  // Playwright's signal handlers close the browser but keep the dev server running.
  openResource: async () =>
    chromium.launch({ executablePath: findChromium(), handleSIGTERM: false, handleSIGHUP: false }),
  closeResource: (browser) => browser.close(),
});

const formatInches = (points) => `${points / POINTS_PER_INCH}in`;

/**
 * Resolves to the bytes of `html` printed without JavaScript or network access. Lengths are in
 * points. The browser keeps the process alive until `closeChromium()`.
 */
async function printHtmlToPdf({ html, width, height, margins }) {
  const browser = await getChromium();
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 0 });
    const pdfBuffer = await page.pdf({
      width: formatInches(width),
      height: formatInches(height),
      margin: Object.fromEntries(
        Object.entries(margins).map(([side, points]) => [side, formatInches(points)]),
      ),
      printBackground: true,
    });
    return new Uint8Array(pdfBuffer);
  } finally {
    await page.close();
  }
}

module.exports = { closeChromium, printHtmlToPdf };
