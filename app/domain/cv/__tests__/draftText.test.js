import { parseDraft, removeFact } from '../draftText';

describe('parseDraft', () => {
  const listKinds = (text) => parseDraft(text).map(({ kind }) => kind);

  test('finds the name, headings, bullets and paragraphs', () => {
    expect(listKinds('\nAMARA OKAFOR\r\nLeeds\r\n\r\nSKILLS\n• Triage\n- Wound care')).toEqual([
      'name',
      'paragraph',
      'heading',
      'bullet',
      'bullet',
    ]);
  });

  test('marks the line that introduces a job', () => {
    expect(listKinds('Name\n\nEXPERIENCE\nNurse\n2021\n• Triage').slice(2)).toEqual([
      'entry',
      'paragraph',
      'bullet',
    ]);
  });

  test.each([
    ['acronyms inside a section', 'Name\n\nSKILLS\nSQL, AWS'],
    ['a date range', 'Name\n\n2018 - 2021'],
    ['a script without letter case', 'Name\n\n护士'],
  ])('does not take %s for a heading', (_, text) => {
    expect(listKinds(text).at(-1)).toBe('paragraph');
  });
});

describe('removeFact', () => {
  test.each([
    ['only its item of a list', 'Java, JavaScript, SQL', 'Java', 'Name\nJavaScript, SQL'],
    ['only its sentence', '• Cut costs by 2.5%. Ran the ward.', '2.5%', 'Name\n• Ran the ward.'],
    ['no longer number', 'Led 9 nurses. Joined in 2019.', '9', 'Name\nJoined in 2019.'],
    ['a line that says nothing else', '• MSc in Nursing, 2019', 'MSc', 'Name'],
  ])('removes %s', (_, line, text, expectedText) => {
    expect(removeFact(`Name\n${line}`, { text, lineIndex: 1 })).toBe(expectedText);
  });
});
