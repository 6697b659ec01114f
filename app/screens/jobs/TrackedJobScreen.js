import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { TrackedJobForm } from './TrackedJobForm';
import { NEW_JOB_APPLICATION } from '../../domain/directory/jobs';
import { selectRecord } from '../../store/records/selectors';

/** Edits the job application applicationId, or tracks a job found elsewhere. */
export function TrackedJobScreen({ navigation, route }) {
  const applicationId = route.params?.applicationId;
  const application = useSelector((state) =>
    applicationId ? selectRecord(state, 'job_application', applicationId) : NEW_JOB_APPLICATION,
  );

  useEffect(() => {
    if (!application) navigation.goBack();
  }, [application, navigation]);

  return application ? <TrackedJobForm application={application} /> : null;
}
