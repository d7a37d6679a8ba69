import { joinCaption } from '../../../utils/text';
import { createPageStyles } from './createPageStyles';
import { html, renderMultilineText, renderStyleElement } from './html';

const PIXELS_PER_POINT = 96 / 72;
const SCREEN_GUTTER_PIXELS = 48;

function renderParagraphs(texts, className = '') {
  return texts
    .filter(Boolean)
    .map((text) => html`<p class="${className}">${renderMultilineText(text)}</p>`);
}

function renderHeader({ company, logoUrl, title, reference, subtitle }) {
  return html`<header>
    <div>
      ${logoUrl && html`<img class="logo" src="${logoUrl}" alt="Logo" />`}
      <strong class="company-name">${company.name}</strong>
      ${renderParagraphs([company.address, joinCaption(company.phone, company.email)], 'muted')}
    </div>
    <div class="heading">
      <h1>${title}</h1>
      ${renderParagraphs([reference], 'reference')} ${renderParagraphs([subtitle], 'muted')}
    </div>
  </header>`;
}

function renderDetail({ label, lines }) {
  const [firstLine, ...otherLines] = lines.filter(Boolean);
  return html`<div>
    <p class="label">${label}</p>
    <strong>${firstLine}</strong>
    ${renderParagraphs(otherLines)}
  </div>`;
}

function renderFooter({ name, taxNumber, licenceNumber }) {
  const text = joinCaption(
    name,
    taxNumber && `Tax no. ${taxNumber}`,
    licenceNumber && `Licence no. ${licenceNumber}`,
  );
  return html`<footer>${text}</footer>`;
}

/** The HTML string of a whole document. The parameters are those of `createDocument`. */
export function renderPage({ fileName, pageSize, details = [], css = '', body, ...header }) {
  // A fixed viewport makes a WebView fit the whole sheet to the screen's width.
  const viewportWidth = Math.ceil(pageSize.width * PIXELS_PER_POINT) + SCREEN_GUTTER_PIXELS;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${viewportWidth}" />
        <meta name="format-detection" content="telephone=no, address=no, email=no, date=no" />
        <title>${fileName}</title>
        ${renderStyleElement(createPageStyles(pageSize) + css)}
      </head>
      <body>
        ${renderHeader(header)}
        ${details.length > 0 && html`<div class="details">${details.map(renderDetail)}</div>`}
        ${body} ${renderFooter(header.company)}
      </body>
    </html>`.toString();
}
