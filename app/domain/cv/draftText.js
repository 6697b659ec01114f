const BULLET_PREFIX = /^(?:•\s*|[-*]\s+)/;
const MAX_HEADING_LENGTH = 50;

/**
 * Classifies the non-empty lines of a draft.
 *
 * @returns {{ lineIndex: number, kind: 'name' | 'heading' | 'entry' | 'bullet' | 'paragraph', text: string }[]}
 */
export function parseDraft(draftText) {
  const lines = draftText.split('\n').map((line) => line.trim());
  const firstIndex = lines.findIndex(Boolean);

  function getKind(line, lineIndex) {
    if (BULLET_PREFIX.test(line)) return 'bullet';
    if (line.length > MAX_HEADING_LENGTH) return 'paragraph';
    if (lineIndex === firstIndex) return 'name';
    const isUpperCase = line === line.toUpperCase() && line !== line.toLowerCase();
    return isUpperCase && !lines[lineIndex - 1] ? 'heading' : 'paragraph';
  }

  return lines
    .map((line, lineIndex) => ({
      lineIndex,
      kind: getKind(line, lineIndex),
      text: line.replace(BULLET_PREFIX, ''),
    }))
    .filter(({ text }) => text !== '')
    .map(markEntry);
}

/** An entry is the line that introduces a job or course, at most two lines above its bullets. */
function markEntry(line, index, lines) {
  const getKindAt = (offset) => lines[index + offset]?.kind;
  const startsBlock = line.kind === 'paragraph' && ['heading', 'bullet'].includes(getKindAt(-1));
  const precedesBullets = getKindAt(getKindAt(1) === 'paragraph' ? 2 : 1) === 'bullet';
  return startsBlock && precedesBullets && !line.text.endsWith('.')
    ? { ...line, kind: 'entry' }
    : line;
}

/** Removes the item of a comma-separated list that is the fact, or else the sentences that state it. */
export function removeFact(draftText, { text, lineIndex }) {
  const lines = draftText.split('\n');
  const line = lines[lineIndex].trim();
  const [bullet = ''] = line.match(BULLET_PREFIX) ?? [];
  const content = line.slice(bullet.length);
  const items = content.split(/,\s+/);
  const remainder = items.includes(text)
    ? items.filter((item) => item !== text).join(', ')
    : splitSentences(content)
        .filter((sentence) => !containsFact(sentence, text))
        .join(' ');
  lines.splice(lineIndex, 1, ...(remainder ? [bullet + remainder] : []));
  return lines.join('\n');
}

/** The digits of "2019" do not contain the fact "9". */
function containsFact(sentence, text) {
  const parts = sentence.split(text);
  const isWhole = (after, index) => !/\d$/.test(parts[index]) && !/^\d/.test(after);
  return parts.slice(1).some(isWhole);
}

function splitSentences(text) {
  return text.replace(/([.!?])\s+(?=[A-Z])/g, '$1\n').split('\n');
}
