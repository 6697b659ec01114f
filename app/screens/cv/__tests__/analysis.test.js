import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildApplication, buildRecord } from '../../../../test/builders';
import { buildJob, buildPage } from '../../../../test/directoryBuilders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';
import { toSavedJob } from '../../../domain/directory/savedItems';

const ADVERT_TEXT = 'Staff Nurse\nYou will lead triage.';
const ANALYSIS = {
  analysisMethod: 'keyword_matcher',
  matchScore: 71,
  matchedSkills: ['Wound care'],
  gaps: ['Triage'],
  gapDetails: { Triage: { sentence: 'You will lead triage.', importance: 'essential' } },
};

async function openCvStudio(options) {
  const app = await renderApp({ isPremium: true, records: [buildApplication()], ...options });
  app.server.setHandler('POST /cv/extract', () => ({ text: 'Wound care', pageCount: 2 }));
  app.server.setHandler('POST /ai/analyse', () => ANALYSIS);
  await openTab('More');
  await pressButton(/CV Studio/);
  return app;
}

async function fillForm(content = '%PDF') {
  const app = await openCvStudio();
  app.adapters.pickers.selectFiles({ fileName: 'cv.pdf', content });
  await pressButton(/Choose a file/);
  await fillField('Or paste an advert', ADVERT_TEXT);
  return app;
}

function listCvRequests(server) {
  return server.requests.filter(({ line }) => /\/(cv|ai)\b|cv_doc/.test(line));
}

test('a free account sees what Premium gives', async () => {
  await openCvStudio({ isPremium: false });

  expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('sends nothing before Analyse is tapped', async () => {
  const { server } = await fillForm();

  expect(await screen.findByText('cv.pdf')).toBeOnTheScreen();
  expect(listCvRequests(server)).toEqual([]);
});

test('shows the score, the method and the sentence of each gap', async () => {
  await fillForm();

  await pressButton('Analyse');

  expect(await screen.findByText('Good match')).toBeOnTheScreen();
  expect(screen.getByText('AI draft – review before use')).toBeOnTheScreen();
  expect(screen.getByText('Made by matching words with the advert.')).toBeOnTheScreen();
  expect(screen.getByText('“You will lead triage.”')).toBeOnTheScreen();
});

test('corrected text updates the same CvDoc', async () => {
  const { server } = await fillForm();
  await pressButton('Analyse');
  await pressButton(/Check the text we read/);

  await fillField('The text we read', 'Wound care and triage');
  await pressButton('Analyse again');

  await waitFor(() =>
    expect(server.listRecords('cv_doc')).toMatchObject([{ sourceText: 'Wound care and triage' }]),
  );
});

test('a correction of pasted text carries over to the next analysis', async () => {
  await openCvStudio();
  await pressControl('tab', 'Paste text');
  await fillField('Text of your CV', 'Wound care');
  await fillField('Or paste an advert', ADVERT_TEXT);
  await pressButton('Analyse');
  await pressButton(/Check the text we read/);
  await fillField('The text we read', 'Wound care and triage');
  await pressButton('Analyse again');

  await pressButton(/^Pasted text/);

  expect(await screen.findByLabelText('Text of your CV')).toHaveDisplayValue(
    'Wound care and triage',
  );
});

test('analyses a bookmarked job from its saved advert', async () => {
  const job = buildJob();
  const bookmark = buildRecord('saved_item', toSavedJob(job));
  const { server } = await openCvStudio({ records: [buildApplication(), bookmark] });
  server.setHandler('GET /jobs', () => buildPage([]));
  await pressControl('tab', 'Paste text');
  await fillField('Text of your CV', 'Python');
  await pressButton(/^Choose a job/);
  await pressButton(/^Data Engineer/);

  await pressButton('Analyse');

  await waitFor(() =>
    expect(server.listRecords('cv_doc')).toMatchObject([
      { jobId: job.id, advertText: job.description },
    ]),
  );
});

test('refuses an oversized file without sending it', async () => {
  const { server } = await fillForm(Buffer.alloc(10 * 1024 * 1024 + 1));

  await pressButton('Analyse');

  expect(await screen.findByText(/over the limit of 10 MB/)).toBeOnTheScreen();
  expect(listCvRequests(server)).toEqual([]);
});

test('offers pasting for a scanned file', async () => {
  const { server } = await fillForm();
  server.failOnce('POST /cv/extract', 422, 'cv_no_text');
  await pressButton('Analyse');

  await pressButton(/is a scan.*Paste the text instead/);
  await fillField('Text of your CV', 'Wound care');
  await pressButton('Analyse');

  expect(await screen.findByText('Pasted text')).toBeOnTheScreen();
});

test('says that an incomplete form is not analysed', async () => {
  await openCvStudio();

  await pressButton('Analyse');

  expect(await screen.findByText(/^Not analysed yet/)).toBeOnTheScreen();
});

test('refuses pasted text over the limit', async () => {
  await openCvStudio();
  await pressControl('tab', 'Paste text');

  await fillField('Text of your CV', 'a'.repeat(50_001));

  expect(await screen.findByText('Use at most 50,000 characters.')).toBeOnTheScreen();
});

test('retries after a provider failure', async () => {
  const { server } = await fillForm();
  server.failOnce('POST /ai/analyse', 503, 'ai_timeout');
  await pressButton('Analyse');

  await pressButton(/took too long.*Retry/);

  expect(await screen.findByText('Good match')).toBeOnTheScreen();
});

test('Cancel stops the upload without an error', async () => {
  const { server } = await fillForm();
  server.setHandler('POST /cv/extract', () => new Promise(() => {}));
  // Unlike pressButton, userEvent does not await the handler's promise.
  await userEvent.press(screen.getByRole('button', { name: 'Analyse' }));

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Analyse' })).toBeEnabled();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('needs a connection', async () => {
  const { adapters } = await openCvStudio();

  await act(() => adapters.network.setOnline(false));

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
});
