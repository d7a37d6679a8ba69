// Redraws the app icon, the Android adaptive icon and the splash image in assets/.
require('./support/registerBabel');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { BRAND_MARK } = require('../constants/brandMark');
const { COLORS } = require('../constants/colors');
const { findChromium } = require('./support/prerequisites');

const IMAGE_SIZE = 1024;
// `margin` is in units of the 64-unit mark. Android masks away the outer third of an adaptive icon.
const IMAGES = [
  { name: 'icon', margin: 0, background: COLORS.navy },
  { name: 'adaptive-icon', margin: 14, background: 'none' },
  { name: 'splash', margin: 6, background: 'none' },
];

function renderImage({ margin, background }) {
  const size = 64 + 2 * margin;
  return `<body style="margin:0"><svg viewBox="${-margin} ${-margin} ${size} ${size}" style="display:block;background:${background}">
    <path d="${BRAND_MARK.pinPath}" fill="${COLORS.card}" />
    <path d="${BRAND_MARK.crosshairPath}" fill="none" stroke="${COLORS.accent}" stroke-width="${BRAND_MARK.strokeWidth}" />
  </svg></body>`;
}

async function drawImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(renderImage(image));
    await page.screenshot({
      path: path.join(__dirname, `../assets/${image.name}.png`),
      omitBackground: image.background === 'none',
    });
  }
  await browser.close();
}

drawImages();
