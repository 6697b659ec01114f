import { useState } from 'react';

import { ResourceList } from './ResourceList';
import { SavedList } from './SavedList';
import { SolicitorSearch } from './SolicitorSearch';
import { SegmentedControl } from '../../components/SegmentedControl';

const TABS = [
  { value: 'official', label: 'Official links' },
  { value: 'guide', label: 'Guides' },
  { value: 'solicitors', label: 'Solicitors' },
  { value: 'saved', label: 'Saved' },
];

export function ResourcesScreen({ navigation, route }) {
  const { tab } = route.params;
  const [criteria, setCriteria] = useState({ q: '', city: '' });
  const openTab = (value) => navigation.setParams({ tab: value });
  const header = <SegmentedControl options={TABS} value={tab} onChange={openTab} />;

  if (tab === 'solicitors') {
    return <SolicitorSearch header={header} criteria={criteria} onChange={setCriteria} />;
  }
  if (tab === 'saved') {
    return <SavedList header={header} onFindSolicitor={() => openTab('solicitors')} />;
  }
  return <ResourceList key={tab} header={header} kind={tab} />;
}
