const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  // It opens a page faster than the full browser.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const CHROME_INSTALLATION_PATHS = [
  '/opt/google/chrome/chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Google\\Chrome\\Application\\chrome.exe',
];

/** Returns the browser executable: `CHROMIUM_PATH`, then one on `PATH`, then an installed Chrome. */
function findChromium() {
  const pathCandidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || [...pathCandidates, ...CHROME_INSTALLATION_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

module.exports = { findChromium };
