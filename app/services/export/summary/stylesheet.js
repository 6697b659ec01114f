import { lightColors as colors } from '../../../theme/colors';

// Printing drops backgrounds by default, so only text and borders carry colour.
export const STYLESHEET = `
@page {
  @bottom-left { content: 'Stayward document summary'; font: 8pt sans-serif; color: ${colors.muted}; }
  @bottom-right {
    content: 'Page ' counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
    color: ${colors.muted};
  }
}
body {
  margin: 0;
  font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
header { margin-bottom: 10pt; }
h1 { margin: 0; font-size: 22pt; }
h2 { margin: 20pt 0 6pt; padding-bottom: 3pt; font-size: 13pt; border-bottom: 1.5pt solid ${colors.primary}; }
h3 { margin: 14pt 0 2pt; font-size: 10.5pt; }
h2, h3, thead { break-after: avoid; }
p { margin: 6pt 0; }
bdi { white-space: pre-wrap; }
table { width: 100%; margin: 4pt 0; border-collapse: collapse; table-layout: fixed; }
h3, tr, .notice, .unbroken { break-inside: avoid; }
th, td {
  box-sizing: border-box;
  padding: 3.5pt 8pt 3.5pt 0;
  border-bottom: 0.5pt solid ${colors.border};
  text-align: left;
  vertical-align: baseline;
}
thead th { font-size: 8pt; color: ${colors.muted}; border-bottom-color: ${colors.muted}; }
.facts th { width: 32%; font-weight: normal; color: ${colors.muted}; }
.numeric { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
.detail { font-size: 8.5pt; font-weight: normal; color: ${colors.muted}; }
.notice { padding-left: 8pt; border-left: 2pt solid; }
.notice b { display: block; }
.file { display: list-item; margin-left: 10pt; }
.primary { color: ${colors.primary}; }
.info { color: ${colors.info}; }
.warning { color: ${colors.warning}; }
.danger { color: ${colors.danger}; }
`;
