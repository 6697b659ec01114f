import { preventDateWrapping } from './format';

// Titles are excluded, because every version of the app must generate the same records from them.
const PROSE_FIELDS = ['body', 'description', 'help', 'summary'];

/** Prepares the body of GET /content for display: no date in its prose wraps. */
export function formatContent(content) {
  return Object.fromEntries(
    Object.entries(content).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.map(formatRow) : value,
    ]),
  );
}

function formatRow(row) {
  const entries = PROSE_FIELDS.filter((field) => typeof row[field] === 'string').map((field) => [
    field,
    preventDateWrapping(row[field]),
  ]);
  return entries.length > 0 ? { ...row, ...Object.fromEntries(entries) } : row;
}
