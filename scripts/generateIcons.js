// Renders assets/icon.svg to the PNG files that app.json refers to.
const fs = require('node:fs/promises');
const path = require('node:path');

const sharp = require('sharp');

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const BLUE = '#1565C0';
const LIGHT_BLUE = '#90CAF9';
const WHITE = '#FFFFFF';
const TRANSPARENT = '#FFFFFF00';

// The page's corners stay inside the circle that Android's launcher and splash masks never crop.
const SAFE_ZONE_SCALE = 0.44;
const SPLASH_SCALE = 0.7;

// `scale` is the height of the page as a fraction of `size`.
const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 0.62, background: BLUE },
  { fileName: 'favicon.png', size: 48, scale: 0.75, background: BLUE },
  { fileName: 'adaptive-icon.png', size: 1024, scale: SAFE_ZONE_SCALE },
  { fileName: 'splash-icon.png', size: 1024, scale: SPLASH_SCALE, color: BLUE },
  { fileName: 'splash-icon-dark.png', size: 1024, scale: SPLASH_SCALE, color: LIGHT_BLUE },
  { fileName: 'notification-icon.png', size: 96, scale: 0.875 },
];

async function renderIcon(svg, { fileName, size, scale, color = WHITE, background }) {
  const padding = Math.round((size * (1 - scale)) / 2);
  await sharp(Buffer.from(svg.replace('currentColor', color)))
    .resize(size - 2 * padding)
    // The App Store refuses an icon with an alpha channel.
    .flatten(background ? { background } : false)
    .extend({
      top: padding,
      right: padding,
      bottom: padding,
      left: padding,
      background: background ?? TRANSPARENT,
    })
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}

async function generateIcons() {
  const svg = await fs.readFile(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  await Promise.all(ICONS.map((icon) => renderIcon(svg, icon)));
}

generateIcons();
