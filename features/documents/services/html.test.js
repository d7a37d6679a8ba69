import { html, renderMultilineText } from './html';

test('escapes an interpolated string', () => {
  expect(`${html`<p>${'<b> & "c"'}</p>`}`).toBe('<p>&lt;b&gt; &amp; &quot;c&quot;</p>');
});

test('inserts nested templates without escaping them twice', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);
  expect(`${html`<p>${items}</p>`}`).toBe('<p><i>a&amp;b</i><i>c</i></p>');
});

test('renders zero, and nothing for null, undefined and false', () => {
  expect(`${html`${0}${null}${undefined}${false}`}`).toBe('0');
});

test('keeps the line breaks of multiline text', () => {
  expect(`${renderMultilineText('a<\r\nb')}`).toBe('a&lt;<br>b');
});
