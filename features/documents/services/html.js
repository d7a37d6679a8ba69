import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escapeHtml(value);
}

/**
 * A template tag that escapes every value, except the result of another `html` template. Arrays are
 * joined; null, undefined and false render nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}

/** Escapes `text` and keeps its line breaks. */
export function renderMultilineText(text) {
  return new Markup(escapeHtml(text).replace(/\r?\n/g, '<br>'));
}

/** `css` is inserted unescaped, so it must not contain user text. */
export function renderStyleElement(css) {
  return new Markup(`<style>${css}</style>`);
}
