import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { EMPTY_JOB_CRITERIA, JobSearch } from './JobSearch';
import { SponsorSearch } from './SponsorSearch';
import { TrackedList } from './TrackedList';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { LockedState } from '../../components/states/LockedState';
import { selectTrackedJobs } from '../../store/directory/selectors';
import { selectIsPremium } from '../../store/session/slice';
import { CvStudioButton } from '../cv/CvStudioLinks';

export function JobsScreen() {
  const isPremium = useSelector(selectIsPremium);
  const trackedCount = useSelector((state) => selectTrackedJobs(state).length);
  const [tab, setTab] = useState('search');
  const [jobCriteria, setJobCriteria] = useState(EMPTY_JOB_CRITERIA);
  const [sponsorQuery, setSponsorQuery] = useState('');

  const tabs = [
    { value: 'search', label: 'Search' },
    { value: 'tracked', label: trackedCount > 0 ? `Tracked · ${trackedCount}` : 'Tracked' },
    { value: 'sponsors', label: 'Sponsors' },
  ];
  const header = (
    <>
      <ScreenTitle title="Jobs">
        <CvStudioButton />
      </ScreenTitle>
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
    </>
  );

  if (tab === 'sponsors') {
    return <SponsorSearch header={header} query={sponsorQuery} onChange={setSponsorQuery} />;
  }
  if (tab === 'tracked' && (isPremium || trackedCount > 0)) {
    return <TrackedList header={header} onSearchJobs={() => setTab('search')} />;
  }
  if (isPremium) {
    return <JobSearch header={header} criteria={jobCriteria} onChange={setJobCriteria} />;
  }
  return (
    <Screen>
      {header}
      <LockedState
        icon={BriefcaseBusiness}
        title="Find a sponsored job"
        text="Search jobs, see if the pay is enough for your visa, and track every application. The sponsor check is free."
      />
    </Screen>
  );
}
