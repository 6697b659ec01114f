import { readFile, writeFile } from 'node:fs/promises';

import { API_URL } from './support/addresses';
import { attachFiles, buildPdfFile } from './support/attachments';
import { expect, test } from './support/fixtures';
import { buildPdf, MEBIBYTE } from '../test/uploads';

const PASSPORT_FILE = buildPdfFile('Passport.pdf');

/** Returns the new account's address. */
async function openFirstChecklist(device) {
  const email = await device.signIn();
  await device.completeOnboarding();
  await device.tapButton(/^Next: Save your visa records/);
  return email;
}

test('acceptance 4: attaching a 1 MB PDF and ticking it gives 25% and a badge', async ({
  device,
}) => {
  await openFirstChecklist(device);

  await attachFiles(device, 'Current passport', PASSPORT_FILE);
  await device.getControl('checkbox', 'Current passport').click();

  await expect(device.getText('25%')).toBeVisible();
  await expect
    .poll(() => device.fetchServerRecords('badge'))
    .toMatchObject([{ kind: 'first_doc' }]);
  await device.goBack();
  await expect(device.getControl('img', 'First document badge, earned')).toBeVisible();
});

test('acceptance 5: a 25 MB file is refused with its size', async ({ device }, testInfo) => {
  // Playwright passes a path to the browser much faster than a buffer of this size.
  const filePath = testInfo.outputPath('Scan.pdf');
  await writeFile(filePath, buildPdf(25 * MEBIBYTE));
  await openFirstChecklist(device);

  await attachFiles(device, 'Current passport', filePath);

  await expect(device.getText('This file is 25 MB. The limit is 20 MB.')).toBeVisible();
  await device.tapButton('Close');
  await expect(device.getText('Coverage · 4 missing')).toBeVisible();
});

test('a file attached without the server survives a restart and reaches a second device', async ({
  device,
  openDevice,
}) => {
  const email = await openFirstChecklist(device);
  await device.page.route(`${API_URL}/**`, (route) => route.abort());
  await attachFiles(device, 'Current passport', PASSPORT_FILE);
  await device.getText('Attach evidence').waitFor({ state: 'hidden' });

  await device.page.reload();
  await device.page.unrouteAll();
  await expect.poll(() => device.fetchServerRecords('attachment')).toHaveLength(1);

  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  await secondDevice.openTab('More');
  await secondDevice.tapButton(/^Documents/);
  await secondDevice.tapButton(/^Passport.pdf/);
  const { path } = await secondDevice.shareFile('Share');
  const content = await readFile(path);
  expect(content.equals(PASSPORT_FILE.buffer)).toBe(true);
});
