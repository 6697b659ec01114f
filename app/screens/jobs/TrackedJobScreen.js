import { TrackedJobForm } from './TrackedJobForm';
import { NEW_JOB_APPLICATION } from '../../domain/directory/jobs';
import { useEditedRecord } from '../../hooks/useEditedRecord';

/** Edits the job application applicationId, or tracks a job found elsewhere. */
export function TrackedJobScreen({ route }) {
  const { record, isDeleted } = useEditedRecord('job_application', route.params?.applicationId);
  return isDeleted ? null : <TrackedJobForm application={record ?? NEW_JOB_APPLICATION} />;
}
