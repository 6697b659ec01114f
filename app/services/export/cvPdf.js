import { html, renderDocument } from './html';
import { parseDraft } from '../../domain/cv/draftText';
import { shareContent } from '../shareContent';

// Applicant tracking systems misread ligatures, letter spacing and bullets that are drawn as shapes.
const STYLESHEET = `
  body { margin: 0; font: 10.5pt/1.4 Arial, Helvetica, sans-serif; font-variant-ligatures: none; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4pt; font-size: 20pt; }
  h2 { margin: 14pt 0 6pt; border-bottom: 0.75pt solid; font-size: 11.5pt; break-after: avoid; }
  p { margin: 0 0 3pt; }
  .bullet { padding-left: 0.63em; text-indent: -0.63em; }
  .entry { font-weight: bold; break-after: avoid; }
  .bullet + .paragraph, .bullet + .entry { margin-top: 9pt; }
`;

function renderLine({ kind, text }) {
  if (kind === 'name') return html`<h1>${text}</h1>`;
  if (kind === 'heading') return html`<h2>${text}</h2>`;
  return html`<p class="${kind}">${kind === 'bullet' && '• '}${text}</p>`;
}

/** Renders draftText to a single-column PDF and opens the share sheet. */
export async function shareCvPdf(adapters, draftText) {
  const lines = parseDraft(draftText);
  const name = lines.find(({ kind }) => kind === 'name')?.text;
  const title = name ? `${name} CV` : 'CV';
  const content = await adapters.print.renderPdf(
    renderDocument({ title, stylesheet: STYLESHEET, body: html`${lines.map(renderLine)}` }),
  );
  await shareContent(adapters, { fileName: `${title}.pdf`, mimeType: 'application/pdf', content });
}
