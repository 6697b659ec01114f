import { BookOpen } from '@tamagui/lucide-icons/icons/BookOpen';
import { useSelector } from 'react-redux';

import { ResourceRow } from './ResourceRow';
import { Button } from '../../components/Button';
import { Disclaimer } from '../../components/Disclaimer';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { toSavedResource } from '../../domain/directory/savedItems';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectResources } from '../../store/directory/selectors';

export function ResourceList({ header, kind }) {
  const resources = useSelector((state) => selectResources(state, kind));
  const refresh = useSyncRefresh();
  return (
    <ListScreen
      variant="rows"
      header={header}
      items={resources}
      refresh={refresh}
      getSectionTitle={(resource) => resource.sectionTitle}
      renderItem={(resource) => (
        <ResourceRow item={toSavedResource(resource)} paddingVertical="$md" />
      )}
      emptyState={
        <EmptyState
          icon={BookOpen}
          title="Nothing here yet"
          text="Connect to the internet to download the latest links and guides."
        >
          <Button label="Refresh" isBusy={refresh.refreshing} onPress={refresh.onRefresh} />
        </EmptyState>
      }
      listFooter={<Disclaimer />}
    />
  );
}
