import { COLORS } from '../../../constants/colors';

/** The CSS that every document shares. On a screen it draws the page as a sheet on a grey ground. */
export function createPageStyles({ width, height, margin }) {
  return `
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font: 8pt Helvetica, Arial, sans-serif;
        color: ${COLORS.muted};
      }
    }
    * { box-sizing: border-box; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body {
      margin: 0;
      font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
      font-variant-ligatures: none;
      color: ${COLORS.body};
      overflow-wrap: anywhere;
    }
    @media screen {
      html { background: ${COLORS.border}; }
      body {
        width: ${width}pt;
        min-height: ${height}pt;
        margin: 18pt auto;
        padding: ${margin}pt;
        background: ${COLORS.card};
      }
    }
    h1, h2, p { margin: 0; }
    h1 { font-size: 24pt; line-height: 1.15; color: ${COLORS.navy}; }
    h2 { margin: 18pt 0 6pt; font-size: 11.5pt; color: ${COLORS.title}; break-after: avoid; }
    strong { color: ${COLORS.title}; }
    header {
      display: flex;
      justify-content: space-between;
      padding-bottom: 14pt;
      border-bottom: 2pt solid ${COLORS.navy};
    }
    .logo { display: block; max-width: 170pt; max-height: 52pt; margin-bottom: 8pt; }
    .company-name { font-size: 13pt; }
    .heading { flex: none; max-width: 45%; padding-left: 24pt; text-align: right; }
    .reference { margin-top: 3pt; font-size: 12pt; font-weight: 600; }
    .details { display: flex; margin-top: 16pt; padding: 12pt 6pt; border-radius: 6pt; background: ${COLORS.pressed}; }
    .details > div { flex: 1; padding: 0 8pt; }
    .label, th { font-size: 8.5pt; font-weight: 600; color: ${COLORS.secondary}; }
    .muted { color: ${COLORS.secondary}; }
    table { width: 100%; border-collapse: collapse; }
    th, td { padding: 6pt 8pt; text-align: left; vertical-align: top; }
    th { background: ${COLORS.pressed}; }
    td { border-bottom: 0.75pt solid ${COLORS.border}; }
    .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
    tr, footer, .details, .unbroken { break-inside: avoid; }
    footer {
      margin-top: 24pt;
      padding-top: 8pt;
      border-top: 0.75pt solid ${COLORS.border};
      break-before: avoid;
      font-size: 8.5pt;
      color: ${COLORS.secondary};
    }
  `;
}
