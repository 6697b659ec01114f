export const STILL_ABROAD_PATTERN = /\b(still (abroad|away)|not back( yet)?|ongoing|present)\b/i;

/** Collapses white space, and removes invisible characters, a Markdown fence and a spreadsheet's text prefix. */
export function normalizeCell(text) {
  return text
    .replace(/[\0-\x08\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/[\u2010\u2011\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^```\w*$/, '')
    .replace(/^'(?=[=+@\d-])/, '');
}
