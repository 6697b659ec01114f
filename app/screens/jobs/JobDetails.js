import { useNavigation } from '@react-navigation/native';
import { ExternalLink } from '@tamagui/lucide-icons/icons/ExternalLink';
import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useDispatch, useSelector } from 'react-redux';

import { EmployerLicence } from './EmployerLicence';
import { JobCard } from './JobCard';
import { JobDescription } from './JobDescription';
import { SalaryCheck } from './SalaryCheck';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { JOB_STATE_LABELS, toJobApplication } from '../../domain/directory/jobs';
import { formatDate } from '../../domain/format';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { selectJobApplication } from '../../store/directory/selectors';
import { saveRecord } from '../../store/records/thunks';
import { MatchCvCard } from '../cv/CvStudioLinks';

export function JobDetails({ job }) {
  const { applyUrl, closesAt, isClosed } = job;
  const openUrl = useOpenUrl();
  const footer = (
    <>
      {applyUrl && !isClosed && (
        <Button role="link" icon={ExternalLink} label="Apply" onPress={() => openUrl(applyUrl)} />
      )}
      <TrackButton job={job} />
    </>
  );
  return (
    <Screen footer={footer}>
      {isClosed && (
        <Notice
          tone="warning"
          title="This job has closed"
          text="It no longer takes applications."
        />
      )}
      <JobCard job={job} />
      {closesAt && !isClosed && <Notice text={`Apply by ${formatDate(closesAt)}.`} />}
      <JobDescription text={job.description} />
      <MatchCvCard job={job} />
      <SalaryCheck job={job} />
      <EmployerLicence employer={job.employer} />
      <Disclaimer />
    </Screen>
  );
}

function TrackButton({ job }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const application = useSelector((state) => selectJobApplication(state, job.id));

  function trackJob() {
    dispatch(saveRecord(toJobApplication(job)));
    showToast('Added to your tracked jobs');
  }

  if (!application) return <Button variant="soft" icon={Plus} label="Track" onPress={trackJob} />;
  return (
    <Button
      variant="soft"
      icon={ListChecks}
      label={`Tracked: ${JOB_STATE_LABELS[application.state]}`}
      onPress={() =>
        navigation.navigate('TrackedJob', { applicationId: application.id }, { pop: true })
      }
    />
  );
}
