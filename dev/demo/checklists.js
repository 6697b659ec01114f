import { PageSizes, PDFDocument } from 'pdf-lib';

import { SELF_ID } from '../../app/domain/ids';
import { attachFiles } from '../../app/store/attachments/thunks';
import { saveRecord, saveRecords } from '../../app/store/records/thunks';
import { selectRoadmap } from '../../app/store/route/selectors';

/** Each entry edits the main applicant's first requirement with its key. */
const PROGRESS = [
  { key: 'passport', done: true, documentTitles: ['Passport photo page'] },
  { key: 'evisa', done: true, documentTitles: ['eVisa status'] },
  { key: 'decision_letter', done: true, documentTitles: ['Visa decision letter'] },
  { key: 'sponsorship_record', done: true, documentTitles: ['Certificate of sponsorship'] },
  { key: 'employment_contract', done: true, documentTitles: ['Contract', 'Promotion letter'] },
  { key: 'travel_records', done: true, notes: 'Boarding passes are in my e-mail.' },
  { key: 'payslip_history', done: true, documentTitles: ['Payslips'] },
  { key: 'tax_summaries', done: true, documentTitles: ['P60 forms'] },
  { key: 'english_work_settlement', done: true, documentTitles: ['Degree certificate'] },
  { key: 'life_in_uk_study', done: true, notes: '22 of 24 in the last practice test.' },
  { key: 'earlier_passports', done: true, documentTitles: ['Old passport'] },
  { key: 'employer_letter', done: false, notes: 'Ask HR a month before applying.' },
];

export function completeFirstStep(dispatch, getState) {
  const [{ requirements }] = selectRoadmap(getState()).steps;
  dispatch(saveRecords(requirements.map((requirement) => ({ ...requirement, done: true }))));
}

export async function seedChecklists(dispatch, getState, { adapters: { files } }) {
  const requirements = selectRoadmap(getState())
    .steps.flatMap((step) => step.requirements)
    .filter(({ personId }) => personId === SELF_ID);

  for (const { key, documentTitles = [], ...fields } of PROGRESS) {
    const requirement = requirements.find((candidate) => candidate.key === key);
    if (!requirement) throw new Error(`the roadmap has no requirement with key ${key}`);
    dispatch(saveRecord({ ...requirement, ...fields }));
    const documents = await Promise.all(
      documentTitles.map((title) => writeSampleDocument(files, title)),
    );
    await dispatch(attachFiles(requirement, documents));
  }
}

async function writeSampleDocument(files, title) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  page.drawText(title, { x: 72, y: 740, size: 28 });
  page.drawText('Amara Okafor\nA sample for the Stayward demo. It is not a real document.', {
    x: 72,
    y: 700,
    size: 14,
  });
  const fileName = `${title}.pdf`;
  const uri = files.createTemporaryUri(fileName);
  await files.writeFile(uri, await pdf.save());
  return { uri, fileName, sizeBytes: await files.getSizeBytes(uri) };
}
