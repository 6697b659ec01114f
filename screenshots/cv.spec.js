import { failRequests, stallRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { buildCvText } from '../dev/demo/cvText';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { buildPdfFile } from '../e2e/support/attachments';

test('an analysed CV', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Jobs');
  await device.tapButton('CV Studio');
  await device.tapButton(/^Choose a job/);
  await captureScreen('job-picker-tracked', 'Job board');

  await device.goBack();
  await device.tapButton(/^Your drafts/);
  await captureScreen('drafts', 'Senior Data Engineer');

  await device.tapButton(/Senior Data Engineer/);
  await captureScreen('result', 'Open tailored CV');

  await device.tapButton(/^Check the text we read/);
  await captureScreen('source', 'Analyse again');

  await device.goBack();
  await device.tapButton('Open tailored CV');
  await captureScreen('draft', 'Names, numbers, dates and skills checked');

  await device.tapButton('Generate again');
  await captureScreen('regenerate', 'Replace draft');

  await device.tapButton('Close');
  await device.tapButton('Edit draft');
  await captureScreen('draft-edit', 'Save');

  await device.goBack();
  await device.goBack();
  await device.tapButton('Delete analysis');
  await device.tapButton('Delete');
  await captureScreen('drafts-empty', 'No drafts');
});

test('a first analysis', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.openTab('Jobs');
  await device.tapButton('CV Studio');
  await captureScreen('studio', 'Choose a file');

  await device.pickFiles(/^Choose a file/, buildPdfFile('Amara Okafor CV 2027.pdf'));
  await device.fillField('Or paste an advert', 'Data Engineer\nYou know Python and SQL.');
  await failRequests(device, '/cv/extract', { status: 422, code: 'cv_no_text' });
  await device.tapButton('Analyse');
  await captureScreen('unreadable-file', 'Paste the text instead');

  await device.openTab('Paste text');
  await device.fillField('Text of your CV', buildCvText('2024-01-10'));
  await device.tapButton(/^Choose a job/);
  await captureScreen('job-picker', 'Senior Data Engineer');

  await device.tapButton(/^Senior Data Engineer/);
  await stallRequests(device, '/ai/*');
  await device.tapButton('Analyse');
  await captureScreen('analysing', 'Cancel');

  await device.tapButton('Cancel');
  await failRequests(device, '/ai/*', { status: 503, code: 'ai_busy' });
  await device.tapButton('Analyse');
  await captureScreen('failed', 'Retry');

  await device.setOffline(true);
  await captureScreen('offline', 'Needs connection');
});

test('a draft with facts that the CV lacks', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('Jobs');
  await device.tapButton('CV Studio');
  await device.tapButton(/^Your drafts/);
  await device.tapButton(/Senior Data Engineer/);
  await device.tapButton('Open tailored CV');
  await device.tapButton('Edit draft');
  const editor = device.page.getByRole('textbox');
  await editor.fill(`${await editor.inputValue()}\n- Cut costs by 73% with Kubernetes`);
  await device.tapButton('Save');
  await captureScreen('new-facts', /not in your CV/);

  await device.setOffline(true);
  await captureScreen('draft-offline', 'Retry');
});
