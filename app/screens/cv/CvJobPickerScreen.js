import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { SearchX } from '@tamagui/lucide-icons/icons/SearchX';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { SearchField } from '../../components/forms/SearchField';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { SearchResultsScreen } from '../../components/SearchResultsScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { NotFoundState } from '../../components/states/NotFoundState';
import { describeEmployer } from '../../domain/directory/jobs';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useSearchJobsInfiniteQuery } from '../../store/directory/queries';
import { selectTrackedJobs } from '../../store/directory/selectors';

const TABS = [
  { value: 'tracked', label: 'Tracked' },
  { value: 'board', label: 'Job board' },
];

export function CvJobPickerScreen({ navigation }) {
  const trackedJobs = useSelector(selectTrackedJobs).map(toJobOption);
  const [tab, setTab] = useState('tracked');
  const [query, setQuery] = useState('');
  const search = usePagedSearch(useSearchJobsInfiniteQuery, { q: query });
  const tabs = trackedJobs.length > 0 && (
    <SegmentedControl options={TABS} value={tab} onChange={setTab} />
  );

  const renderJob = (job) => (
    <ListRow
      icon={BriefcaseBusiness}
      tone="info"
      title={job.title}
      subtitle={describeEmployer(job)}
      onPress={() => navigation.popTo('CvStudio', { job })}
    />
  );

  if (tabs && tab === 'tracked') {
    return <ListScreen variant="rows" header={tabs} items={trackedJobs} renderItem={renderJob} />;
  }
  return (
    <SearchResultsScreen
      variant="rows"
      search={search}
      header={
        <>
          {tabs}
          <SearchField
            label="Search jobs"
            placeholder="Job or employer"
            value={query}
            onChange={setQuery}
          />
        </>
      }
      renderItem={renderJob}
      emptyState={
        <NotFoundState
          icon={SearchX}
          title="No jobs found"
          text="Try other words, or use an advert that you found elsewhere."
          backLabel="Paste an advert"
        />
      }
    />
  );
}

/** A job application has a job's fields. A bookmark has those of a saved item. */
function toJobOption(entry) {
  if (entry.type !== 'saved_item') return entry;
  return { id: entry.itemId, title: entry.title, employer: entry.summary, description: entry.body };
}
