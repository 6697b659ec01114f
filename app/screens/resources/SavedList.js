import { useNavigation } from '@react-navigation/native';
import { Bookmark } from '@tamagui/lucide-icons/icons/Bookmark';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { useSelector } from 'react-redux';

import { ResourceRow } from './ResourceRow';
import { SolicitorCard } from './SolicitorCard';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListScreen } from '../../components/ListScreen';
import { SavableRow } from '../../components/SavableRow';
import { EmptyState } from '../../components/states/EmptyState';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSavedItems } from '../../store/directory/selectors';

const SECTION_TITLES = { solicitor: 'Solicitors', resource: 'Links and guides', job: 'Jobs' };

export function SavedList({ header, onFindSolicitor }) {
  return (
    <ListScreen
      header={
        <>
          {header}
          <SyncBanner />
        </>
      }
      items={useSelector(selectSavedItems)}
      refresh={useSyncRefresh()}
      getSectionTitle={(item) => SECTION_TITLES[item.kind]}
      renderItem={(item) => <SavedCard item={item} />}
      emptyState={
        <EmptyState
          icon={Bookmark}
          title="Nothing saved yet"
          text="Tap the bookmark on a solicitor, link, guide or job. It stays here, even offline."
        >
          <Button label="Find a solicitor" onPress={onFindSolicitor} />
        </EmptyState>
      }
    />
  );
}

function SavedCard({ item }) {
  const navigation = useNavigation();
  if (item.kind === 'solicitor') return <SolicitorCard item={item} />;
  return (
    <Card paddingVertical="$md">
      {item.kind === 'resource' ? (
        <ResourceRow item={item} />
      ) : (
        <SavableRow
          item={item}
          icon={BriefcaseBusiness}
          onPress={() => navigation.navigate('Job', { jobId: item.itemId })}
        />
      )}
    </Card>
  );
}
