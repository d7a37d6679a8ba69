const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

function renderFigure(fileName) {
  const images = ['390', '320', 'large-text'].map(
    (directory) =>
      `<img src="${directory}/${fileName}" srcset="${directory}/${fileName} 2x" alt="" loading="lazy">`,
  );
  return `<figure><figcaption>${path.parse(fileName).name}</figcaption>${images.join(' ')}</figure>`;
}

/** A Playwright reporter that writes screenshots/index.html after a run. */
module.exports = class ScreenshotIndexReporter {
  onEnd() {
    const directory = path.join(OUTPUT_DIRECTORY, '390');
    if (!fs.existsSync(directory)) return;
    const figures = fs.readdirSync(directory).sort().map(renderFigure);
    const style =
      'body{font:16px sans-serif;background:#dde3ea}figure{display:inline-block}img{vertical-align:top}';
    fs.writeFileSync(
      path.join(OUTPUT_DIRECTORY, 'index.html'),
      `<!doctype html><title>Setout screens</title><style>${style}</style>${figures.join('\n')}`,
    );
  }
};
