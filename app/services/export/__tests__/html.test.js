import { html, renderDocument } from '../html';

test('escapes markup and quotes in a value', () => {
  expect(html`<p>${`<b a="1">Tom & Jo's</b>`}</p>`.source).toBe(
    '<p>&lt;b a=&quot;1&quot;&gt;Tom &amp; Jo&#39;s&lt;/b&gt;</p>',
  );
});

test('escapes the values of nested templates once', () => {
  const items = ['a<', 'b'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.source).toBe('<p><b>a&lt;</b><b>b</b></p>');
});

test('renders 0 but omits null, undefined and false', () => {
  expect(html`${0}${null}${undefined}${false}`.source).toBe('0');
});

test('escapes the title of a document', () => {
  const documentHtml = renderDocument({ title: '</title>', stylesheet: '', body: html`` });

  expect(documentHtml).toContain('<title>&lt;/title&gt;</title>');
});
