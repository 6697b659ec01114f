/** The HTML elements that the summary's sections share. */

import { formatDate } from '../../../domain/format';
import { html } from '../html';

export function renderSection(title, content) {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/**
 * @param {{ title: string, width?: string, isNumeric?: boolean }[]} columns
 * @param {unknown[][]} rows
 */
export function renderTable(columns, rows) {
  const getClassName = (index) => (columns[index].isNumeric ? 'numeric' : '');
  const headerCells = columns.map(
    ({ title, width = 'auto' }, index) =>
      html`<th class="${getClassName(index)}" style="width: ${width}">${title}</th>`,
  );
  const renderCell = (cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`;
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map(renderCell)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}

/** Omits each [label, value] pair that has no value. */
export function renderFacts(facts) {
  const rows = facts
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<tr>
          <th scope="row">${label}</th>
          <td>${value}</td>
        </tr>`,
    );
  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** @param {import('../../../domain/explanation/notices').RouteNotice[]} notices */
export function renderNotices(notices) {
  return notices.map(
    ({ tone, title, text }) => html`<p class="notice ${tone}"><b>${title}</b> ${text}</p>`,
  );
}

export function renderStatus({ label, tone }) {
  return html`<b class="${tone}">${label}</b>`;
}

/** A line of secondary text, or nothing if there is no content. */
export function renderDetail(content) {
  return content ? html`<div class="detail">${content}</div>` : null;
}

/** Keeps the text's line breaks, and stops right-to-left text from reordering its neighbours. */
export function renderUserText(text) {
  return text ? html`<bdi>${text}</bdi>` : null;
}

export function renderPersonName({ dependant }) {
  return dependant ? renderUserText(dependant.name) : 'Main applicant';
}

export function formatOptionalDate(date) {
  return date ? formatDate(date) : null;
}
