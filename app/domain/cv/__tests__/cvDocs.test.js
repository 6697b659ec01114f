import { findCvDocForJob, toJob, toJobFields } from '../cvDocs';

const BOARD_JOB = { id: 'job', title: 'Nurse', employer: 'Example Health', description: 'Triage' };

test('a tracked job shares the CvDoc of its job on the board', () => {
  const cvDoc = toJobFields(BOARD_JOB, '');
  const trackedJob = { ...BOARD_JOB, id: 'application', jobId: 'job' };

  expect(findCvDocForJob([cvDoc], toJobFields(trackedJob, ''))).toBe(cvDoc);
});

test('pasted adverts with one title have separate CvDocs', () => {
  const cvDoc = toJobFields(undefined, 'Nurse\nTriage');

  expect(findCvDocForJob([cvDoc], toJobFields(undefined, 'Nurse\nWound care'))).toBeUndefined();
});

test('a job without a description takes the pasted advert', () => {
  expect(toJobFields({ ...BOARD_JOB, description: '' }, ' Wound care ').advertText).toBe(
    'Wound care',
  );
});

test.each([[BOARD_JOB], [undefined]])('toJob restores the fields of the job %p', (job) => {
  const fields = toJobFields(job, 'Nurse\nTriage');

  expect(toJobFields(toJob(fields), '')).toEqual(fields);
});
