// Draws the map's marker images into assets/pins/. Run `node scripts/drawPins.js` after changing a
// stage's colour or icon.
require('./support/registerBabel');
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { COLORS, STAGE_TONES, TONES } = require('../constants/colors');
const { CLUSTER_COUNTS, MARKER_SHAPES } = require('../constants/markers');
const { STAGES } = require('../domain/stages');
const { findChromium, requirePrerequisites } = require('./support/prerequisites');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/pins');
const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const GLYPHS = require(`${ICON_DIRECTORY}/glyphmaps/Ionicons.json`);
const FONT_FILES = {
  Ionicons: `${ICON_DIRECTORY}/Fonts/Ionicons.ttf`,
  Inter: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};
const SCALE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
const OUTLINE = `stroke="${COLORS.card}" stroke-width="2.2" stroke-linejoin="round"
  filter="drop-shadow(0 1.5px 1.6px rgba(15, 23, 42, 0.35))"`;
const CENTERED_TEXT = `fill="${COLORS.card}" text-anchor="middle" dominant-baseline="central"`;

const wrapInSvg = ({ width, height }, viewBox, content) =>
  `<svg width="${width}" height="${height}" viewBox="${viewBox}">${content}</svg>`;

function drawPin(shape, color, icon) {
  return wrapInSvg(
    shape,
    '0 0 44 52',
    `<path d="M22 45C16 38.5 5.5 31 5.5 20a16.5 16.5 0 0 1 33 0C38.5 31 28 38.5 22 45Z"
       fill="${color}" ${OUTLINE} />
     <text x="22" y="20" font-family="Ionicons" font-size="17" ${CENTERED_TEXT}>&#${GLYPHS[icon]};</text>`,
  );
}

function drawCluster(count) {
  const label = count < 10 ? `${count}` : `${count}+`;
  return wrapInSvg(
    MARKER_SHAPES.cluster,
    '0 0 52 52',
    `<circle cx="26" cy="26" r="25" fill="${COLORS.navy}" opacity="0.14" />
     <circle cx="26" cy="26" r="19" fill="${COLORS.navy}" ${OUTLINE} />
     <text x="26" y="26" font-family="Inter" font-size="${17.5 - 1.6 * label.length}" ${CENTERED_TEXT}>${label}</text>`,
  );
}

function drawImages() {
  const images = { site: drawPin(MARKER_SHAPES.selectedPin, COLORS.navy, 'ellipse') };
  for (const [stage, { icon }] of Object.entries(STAGES)) {
    const color = TONES[STAGE_TONES[stage]].solid;
    images[stage] = drawPin(MARKER_SHAPES.pin, color, icon);
    images[`${stage}_selected`] = drawPin(MARKER_SHAPES.selectedPin, color, icon);
  }
  for (const count of CLUSTER_COUNTS) images[`cluster_${count}`] = drawCluster(count);
  return images;
}

function renderPage(images) {
  const fontFaces = Object.entries(FONT_FILES).map(([family, file]) => {
    const data = fs.readFileSync(require.resolve(file), 'base64');
    return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
  });
  return `<style>${fontFaces.join('')} svg { float: left; }</style>${Object.values(images).join('')}`;
}

async function writeImages() {
  requirePrerequisites(['chromium']);
  const images = drawImages();
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [scale, suffix] of Object.entries(SCALE_SUFFIXES)) {
    const page = await browser.newPage({ deviceScaleFactor: Number(scale) });
    await page.setContent(renderPage(images));
    for (const [index, name] of Object.keys(images).entries()) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}${suffix}.png`);
      await page.locator('svg').nth(index).screenshot({ path: outputPath, omitBackground: true });
    }
  }
  await browser.close();
}

writeImages();
