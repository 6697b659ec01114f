import { CalendarX } from '@tamagui/lucide-icons/icons/CalendarX';
import { useSelector } from 'react-redux';

import { JobCopy } from './JobCopy';
import { JobDetails } from './JobDetails';
import { Screen } from '../../components/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { NotFoundState } from '../../components/states/NotFoundState';
import { Skeleton } from '../../components/states/Skeleton';
import { useOnlineQuery } from '../../hooks/useOnlineQuery';
import { useGetJobQuery } from '../../store/directory/queries';
import { selectJobCopy } from '../../store/directory/selectors';

/** Shows the board's job jobId, or the user's copy of it if the advert cannot be loaded. */
export function JobScreen({ route }) {
  const { jobId } = route.params;
  const { currentData: job, error, refetch } = useOnlineQuery(useGetJobQuery, jobId);
  const copy = useSelector((state) => selectJobCopy(state, jobId));

  if (!error && !job) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  if (!error) return <JobDetails job={job} />;
  if (copy) return <JobCopy item={copy} error={error} onRetry={refetch} />;
  return (
    <Screen>
      {error.code === 'not_found' ? (
        <NotFoundState
          icon={CalendarX}
          title="This job has closed"
          text="The advert is no longer on the board."
          backLabel="Back to jobs"
        />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
