const { lexer } = require('marked');

function toPlainText(tokens) {
  const parts = tokens.map((token) => {
    if (token.type === 'br') return ' ';
    if (['html', 'image', 'list'].includes(token.type))
      throw new Error(`Unsupported nested Markdown token "${token.type}"`);
    return token.tokens ? toPlainText(token.tokens) : (token.text ?? ' ');
  });
  return parts.join('').replace(/\s+/g, ' ');
}

const createBlock = (type, token) => ({ type, text: toPlainText(token.tokens).trim() });

const BLOCK_CONVERTERS = {
  space: () => [],
  heading: (token) => createBlock('heading', token),
  paragraph: (token) => createBlock('paragraph', token),
  blockquote: (token) => createBlock('note', token),
  list: ({ items, ordered, start }) =>
    items.map((item, index) => ({
      ...createBlock('listItem', item),
      marker: ordered ? `${start + index}.` : '•',
    })),
};

/** Converts `markdown` to `{ type, text, marker }` blocks, so the app needs no Markdown parser. */
function parseMarkdownBlocks(markdown) {
  return lexer(markdown).flatMap((token) => {
    const convertToken = BLOCK_CONVERTERS[token.type];
    if (!convertToken) throw new Error(`Unsupported Markdown token "${token.type}"`);
    return convertToken(token);
  });
}

module.exports = { parseMarkdownBlocks };
