/** A4 with 17 mm margins, in points. */
export const PAGE = { width: 595, height: 842, margin: 48 };

/** Sets the page size and margins for Chromium, which reads them from CSS. */
export function addPageRule(documentHtml) {
  const pageRule = `@page { size: ${PAGE.width}pt ${PAGE.height}pt; margin: ${PAGE.margin}pt; }`;
  return documentHtml.replace('</head>', `<style>${pageRule}</style></head>`);
}
