import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { findChromium } from '../../scripts/support/prerequisites';

const OUTPUT_DIRECTORY = path.resolve('screenshots/documents');

async function renderPdfFile(html, filePath) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    await page.pdf({ path: filePath, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

/**
 * Prints `html` with Chromium to screenshots/documents/<name>.pdf, and reads it back with Poppler.
 * `pages` keep their layout, one string each; `text` is all of them with whitespace collapsed.
 */
export async function printPdf(html, name) {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.pdf`);
  await renderPdfFile(html, filePath);
  const runTool = (command, ...options) => execFileSync(command, options, { encoding: 'utf8' });
  const pages = runTool('pdftotext', '-layout', filePath, '-').split('\f').slice(0, -1);
  const [, width, height] = runTool('pdfinfo', filePath).match(/Page size: +([\d.]+) x ([\d.]+)/);
  return {
    pages,
    text: pages.join(' ').replace(/\s+/g, ' '),
    imageCount: (runTool('pdfimages', '-list', filePath).match(/^ *\d+ +\d+ image /gm) ?? [])
      .length,
    pageSize: { width: Math.round(width), height: Math.round(height) },
  };
}
