import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

const CLEARED_TITLE = 'Names, numbers, dates and skills checked';
const CV_DOC = {
  type: 'cv_doc',
  id: randomUUID(),
  updatedAt: '2027-01-01T00:00:00.000Z',
  jobTitle: 'Staff Nurse',
  employer: 'Example Health',
  advertText: 'Triage',
  sourceText: 'Amara Okafor\nTriage',
  matchScore: 100,
  matchedSkills: ['Triage'],
  gaps: [],
  gapDetails: {},
  generationMethod: 'language_model',
};

/** The fact check reports "MSc" wherever the draft has it. */
async function openDraft(generatedText, { isPremium = true, failsCheck = false } = {}) {
  const app = await renderApp({
    isPremium,
    records: [buildApplication(), { ...CV_DOC, generatedText }],
  });
  app.server.setHandler('POST /cv/check', ({ body }) =>
    body.generatedText
      .split('\n')
      .flatMap((line, lineIndex) =>
        line.includes('MSc') ? { kind: 'skill', text: 'MSc', lineIndex } : [],
      ),
  );
  if (failsCheck) app.server.failOnce('POST /cv/check', 503, 'database_unavailable');
  await openTab('More');
  for (const name of [/CV Studio/, /Your drafts/, /Staff Nurse/, 'Open tailored CV']) {
    await pressButton(name);
  }
  return app;
}

const getExportButton = () => screen.getByRole('button', { name: 'Export PDF' });

test('an unsupported fact blocks export until it is confirmed', async () => {
  await openDraft('Amara Okafor\nMSc Nursing');
  await screen.findByText('1 detail is not in your CV');
  expect(getExportButton()).toBeDisabled();

  await pressButton('It is true: MSc');

  expect(getExportButton()).toBeEnabled();
});

test('a failed check blocks export', async () => {
  await openDraft('Amara Okafor', { failsCheck: true });

  await screen.findByText('Retry');

  expect(getExportButton()).toBeDisabled();
});

test("checks the user's own edits", async () => {
  await openDraft('Amara Okafor');
  await pressButton('Edit draft');

  await fillField('Your tailored CV', 'Amara Okafor\nMSc Nursing');
  await pressButton('Save');

  expect(await screen.findByText('1 detail is not in your CV')).toBeOnTheScreen();
});

test('a removal can be undone', async () => {
  await openDraft('Amara Okafor\nMSc Nursing');
  await pressButton('Remove: MSc');
  await screen.findByText(CLEARED_TITLE);

  await pressButton(/Undo/);

  expect(await screen.findByText('1 detail is not in your CV')).toBeOnTheScreen();
});

test('generating again replaces the draft after a question', async () => {
  const { server } = await openDraft('Amara Okafor');
  server.setHandler('POST /ai/generate', () => ({ generatedText: 'Second draft' }));

  await pressButton('Generate again');
  await pressButton('Replace draft');

  expect(await screen.findByText('Second draft')).toBeOnTheScreen();
});

test('Edit draft opens the Paywall after Premium has lapsed', async () => {
  await openDraft('Amara Okafor', { isPremium: false });

  await pressButton('Edit draft');

  expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
});

test('exports escaped text, also after Premium has lapsed', async () => {
  const { adapters } = await openDraft('Amara Okafor\n<b>A&E</b>', { isPremium: false });
  await screen.findByText(CLEARED_TITLE);

  await pressButton('Export PDF');

  await waitFor(() => expect(adapters.share.sharedFiles).toHaveLength(1));
  const [{ fileName, content }] = adapters.share.sharedFiles;
  expect(fileName).toBe('Amara Okafor CV.pdf');
  expect(content.toString()).toContain('&lt;b&gt;A&amp;E&lt;/b&gt;');
});
