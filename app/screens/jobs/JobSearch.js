import { useNavigation } from '@react-navigation/native';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { SearchX } from '@tamagui/lucide-icons/icons/SearchX';
import { SlidersHorizontal } from '@tamagui/lucide-icons/icons/SlidersHorizontal';
import { useState } from 'react';

import { FilterChips } from './FilterChips';
import { JobCard } from './JobCard';
import { JobFilterSheet } from './JobFilterSheet';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/SearchField';
import { IconButton } from '../../components/IconButton';
import { SearchResultsScreen } from '../../components/SearchResultsScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { formatPounds } from '../../domain/directory/jobs';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useSearchJobsInfiniteQuery } from '../../store/directory/queries';

export const EMPTY_JOB_CRITERIA = { q: '', city: '', minSalary: null, licensedOnly: false };

export function JobSearch({ header, criteria, onChange }) {
  const navigation = useNavigation();
  const [isFiltering, setIsFiltering] = useState(false);
  const search = usePagedSearch(useSearchJobsInfiniteQuery, criteria);
  const activeFilters = listActiveFilters(criteria);

  function applyFilters(filters) {
    setIsFiltering(false);
    onChange({ ...filters, q: criteria.q });
  }

  const emptyState =
    search.query || activeFilters.length > 0 ? (
      <EmptyState
        icon={SearchX}
        tone="info"
        title="No jobs found"
        text="Try other words or fewer filters."
      >
        <Button label="Show all jobs" onPress={() => onChange(EMPTY_JOB_CRITERIA)} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={BriefcaseBusiness}
        title="No open jobs right now"
        text="Check again soon. You can still track a job that you found elsewhere."
      >
        <Button icon={Plus} label="Track a job" onPress={() => navigation.navigate('TrackedJob')} />
      </EmptyState>
    );

  return (
    <>
      <SearchResultsScreen
        search={search}
        header={
          <>
            {header}
            <SearchField
              label="Search jobs"
              placeholder="Job or employer"
              value={criteria.q}
              trailing={
                <IconButton
                  icon={SlidersHorizontal}
                  label="Filters"
                  isFilled={activeFilters.length > 0}
                  onPress={() => setIsFiltering(true)}
                />
              }
              onChange={(q) => onChange({ ...criteria, q })}
            />
            <FilterChips
              filters={activeFilters}
              onRemove={(name) => onChange({ ...criteria, [name]: EMPTY_JOB_CRITERIA[name] })}
            />
          </>
        }
        renderItem={(job) => (
          <JobCard job={job} onPress={() => navigation.navigate('Job', { jobId: job.id })} />
        )}
        emptyState={emptyState}
      />
      {isFiltering && (
        <JobFilterSheet
          filters={criteria}
          onApply={applyFilters}
          onClear={() => applyFilters(EMPTY_JOB_CRITERIA)}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}

function listActiveFilters({ city, minSalary, licensedOnly }) {
  return [
    city && { name: 'city', label: `In ${city}` },
    minSalary && { name: 'minSalary', label: `${formatPounds(minSalary)} or more` },
    licensedOnly && { name: 'licensedOnly', label: 'Licensed sponsors only' },
  ].filter(Boolean);
}
