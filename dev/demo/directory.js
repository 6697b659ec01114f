/** Thunks that pick from the sample jobs and solicitors, and skip any that an import has replaced. */

import { buildCvText } from './cvText';
import { toJobFields } from '../../app/domain/cv/cvDocs';
import { toJobApplication } from '../../app/domain/directory/jobs';
import {
  toSavedJob,
  toSavedResource,
  toSavedSolicitor,
} from '../../app/domain/directory/savedItems';
import { searchJobs, searchSolicitors } from '../../app/services/api/directory';
import { selectContent } from '../../app/store/content/slice';
import { analyseCv, generateDraft } from '../../app/store/cv/thunks';
import { saveRecord, saveRecords } from '../../app/store/records/thunks';
import { selectApplication } from '../../app/store/route/selectors';

const SAVED_RESOURCE_IDS = ['ilr_skilled_worker', 'guide_absences'];
const TARGET_JOB_TITLE = 'Senior Data Engineer';
const TRACKED_JOBS = {
  [TARGET_JOB_TITLE]: { state: 'interview', notes: 'Second interview is with the head of data.' },
  'Analytics Engineer': { state: 'applied', notes: 'Ask whether they can sponsor a visa.' },
  'Data Engineer': { state: 'saved' },
};

export async function seedSavedResources(dispatch, getState, { api }) {
  const { items: solicitors } = await searchSolicitors(api, { city: 'Leeds' });
  const resources = selectContent(getState()).resources.filter(({ id }) =>
    SAVED_RESOURCE_IDS.includes(id),
  );
  dispatch(
    saveRecords([
      ...solicitors.slice(0, 2).map(toSavedSolicitor),
      ...resources.map(toSavedResource),
    ]),
  );
}

export async function seedJobSearch(dispatch, getState, { api }) {
  const { items: jobs } = await searchJobs(api, {});
  for (const job of jobs.filter(({ title }) => title in TRACKED_JOBS)) {
    dispatch(saveRecord({ ...toJobApplication(job), ...TRACKED_JOBS[job.title] }));
  }

  const targetJob = jobs.find(({ title }) => title === TARGET_JOB_TITLE);
  if (!targetJob) return;
  dispatch(saveRecord(toSavedJob(targetJob)));
  const sourceText = buildCvText(selectApplication(getState()).visaStart);
  const cvDoc = await dispatch(
    analyseCv({ fileName: null, pageCount: null, sourceText, ...toJobFields(targetJob) }),
  );
  await dispatch(generateDraft(cvDoc.id));
}
