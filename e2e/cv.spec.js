import { readFileSync } from 'node:fs';

import { startAiProvider } from './support/aiProvider';
import { test as baseTest, expect } from './support/fixtures';
import { enablePrinting } from './support/printing';
import { renderPdf } from '../dev/printer';

const NURSE_CV = readFileSync('server/tests/fixtures/cv/nurse-cv.txt', 'utf8');
const NURSING_ADVERT = readFileSync('server/tests/fixtures/cv/nursing-advert.txt', 'utf8');
const ADDED_LINE = 'Free to start & happy to work <flexible> shifts';

const test = baseTest.extend({
  aiProvider: async ({ device }, provideFixture) => {
    const provider = await startAiProvider(device);
    await provideFixture(provider);
    provider.stopServers();
  },
});

test.beforeEach(async ({ device }) => {
  await enablePrinting(device);
  await device.signIn();
  await device.completeOnboarding();
  await device.buyPremium();
});

async function uploadPdf(device, buttonName, buffer) {
  await device.pickFiles(buttonName, { name: 'cv.pdf', mimeType: 'application/pdf', buffer });
  await device.getText(/^\d+\sKB$/).waitFor();
}

async function analyseNurseCv(device, browser) {
  await device.openTab('More');
  await device.tapButton(/^CV Studio/);
  const pdf = await renderPdf(browser, `<p style="white-space: pre-line">${NURSE_CV}</p>`);
  await uploadPdf(device, /^Choose a file/, pdf);
  await device.fillField('Or paste an advert', NURSING_ADVERT);
  await device.tapButton('Analyse');
}

/** Returns the edited draft. */
async function appendDraftLine(device, line) {
  await device.tapButton('Edit draft');
  const text = `${await device.getControl('textbox', 'Your tailored CV').inputValue()}\n${line}`;
  await device.fillField('Your tailored CV', text);
  await device.tapButton('Save');
  return text;
}

test('the built-in matcher scores a CV and quotes its gaps', async ({ device, browser }) => {
  await analyseNurseCv(device, browser);

  await expect(device.getText('Strong match')).toBeVisible();
  await expect(device.getText('Made by matching words with the advert.')).toBeVisible();
  await expect(device.getText('“Knowledge of safeguarding”')).toBeVisible();
});

test('the PDF of a tailored CV extracts back in reading order', async ({ device, browser }) => {
  await analyseNurseCv(device, browser);
  await device.tapButton('Generate tailored CV');
  const draftText = await appendDraftLine(device, ADDED_LINE);
  const { path } = await device.shareFile('Export PDF');

  await device.goBack();
  await device.tapButton(/^cv.pdf/);
  await uploadPdf(device, /From your last analysis/, readFileSync(path));
  await device.tapButton('Analyse');
  await device.tapButton(/^Check the text we read/);
  await expect(device.getControl('textbox', 'The text we read')).toHaveValue(
    draftText.replaceAll('\n\n', '\n'),
  );
});

test("a model's invented facts block export until each is resolved", async ({
  device,
  browser,
  aiProvider,
}) => {
  aiProvider.queueFailure(429);
  aiProvider.queueOutput({
    criteria: [
      {
        name: 'Registration',
        importance: 'essential',
        advertQuote: 'Current NMC registration',
        cvQuote: 'NMC registered',
      },
    ],
  });
  aiProvider.queueOutput({
    headerLines: ['Amara Okafor'],
    sections: [
      {
        heading: 'Education',
        lines: ['• MSc Nursing', 'Oxbridge College', '• Mentored 9 student nurses'],
      },
    ],
  });

  await analyseNurseCv(device, browser);
  await expect(device.getText('The AI service is busy. Try again in a minute.')).toBeVisible();
  await device.getText('Retry').click();
  await expect(device.getText('Made by an AI language model.')).toBeVisible();
  await device.tapButton('Generate tailored CV');
  await appendDraftLine(device, ADDED_LINE);
  await expect(device.getText('3 details are not in your CV')).toBeVisible();
  await expect(device.getControl('button', 'Export PDF')).toBeDisabled();

  await device.tapButton('Remove: MSc');
  await device.tapButton('Remove: Oxbridge College');
  await device.tapButton('It is true: 9');

  expect((await device.shareFile('Export PDF')).fileName).toBe('Amara Okafor CV.pdf');
  const generatedText = `Amara Okafor\n\nEDUCATION\n• Mentored 9 student nurses\n${ADDED_LINE}`;
  await expect.poll(() => device.fetchServerRecords('cv_doc')).toMatchObject([{ generatedText }]);
});

test("a nurse's CV is a low match for a software job on the board", async ({ device }) => {
  await device.openTab('Jobs');
  await device.tapButton('CV Studio');
  await device.openTab('Paste text');
  await device.fillField('Text of your CV', NURSE_CV);
  await device.tapButton(/^Choose a job/);
  await device.fillField('Search jobs', 'Senior Data Engineer');
  await device.tapButton(/^Senior Data Engineer/);

  await device.tapButton('Analyse');

  await expect(device.getText('Low match')).toBeVisible();
});
