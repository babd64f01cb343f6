import { html } from './html';

test('escapes interpolated text', () => {
  expect(html`<p>${'<b>Tŷ & "Gwyn"</b>'}</p>`.markup).toBe(
    '<p>&lt;b&gt;Tŷ &amp; &quot;Gwyn&quot;&lt;/b&gt;</p>',
  );
});

test('escapes text inside nested templates and lists only once', () => {
  expect(html`<p>${[html`<i>${'&'}</i>`, ['<']]}</p>`.markup).toBe('<p><i>&amp;</i>&lt;</p>');
});

test('inserts nothing for false, null and undefined', () => {
  expect(html`<p>${false}${null}${undefined}</p>`.markup).toBe('<p></p>');
});

test('inserts zero', () => {
  expect(html`<p>${0}</p>`.markup).toBe('<p>0</p>');
});
