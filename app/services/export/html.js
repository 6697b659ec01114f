const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** HTML that the `html` tag has already escaped. */
class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the result of another `html` template.
 * Arrays are concatenated, and null, undefined and false render as nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}

/**
 * Returns a complete HTML document for the print adapter, which sets the page size and margins.
 *
 * @param {object} document
 * @param {string} document.title
 * @param {string} document.stylesheet Constant CSS. It is not escaped.
 * @param {Markup} document.body
 */
export function renderDocument({ title, stylesheet, body }) {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${new Markup(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
