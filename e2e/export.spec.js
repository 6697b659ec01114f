import { readFileSync } from 'node:fs';

import { extractText, getDocumentProxy } from 'unpdf';

import { createEmptyAccount, FIXTURE_PATH, restoreBackup } from './support/backups';
import { expect, test } from './support/fixtures';
import { enablePrinting } from './support/printing';

const A4_POINTS = [595, 842];

async function readPdf(path) {
  const pdf = await getDocumentProxy(new Uint8Array(readFileSync(path)));
  const { text } = await extractText(pdf, { mergePages: true });
  const pageSize = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { text: text.replace(/\s+/g, ' '), pageSize };
}

test('acceptance 9: Export PDF shares a PDF with each requirement, its status and its files', async ({
  device,
}) => {
  await enablePrinting(device);
  await createEmptyAccount(device);
  await restoreBackup(device, FIXTURE_PATH);
  await device.tapButton(/^Next: /);

  const { fileName, path } = await device.shareFile('Export PDF');

  const { text, pageSize } = await readPdf(path);
  expect(fileName).toBe('Document summary 2027-01-08.pdf');
  expect(pageSize).toEqual(A4_POINTS);
  expect(text).toContain('Current passport Renewed in May <2026> Done Passport.pdf Паспорт.png');

  const requirements = await device.fetchServerRecords('requirement');
  const openRequirements = requirements.filter(({ done }) => !done);
  expect(openRequirements).toHaveLength(requirements.length - 1);
  for (const { title, personId } of openRequirements) {
    const owner = personId === 'self' ? '' : ' for Олена Коваль';
    expect(text).toContain(`${title}${owner} Not done None`);
  }
});
