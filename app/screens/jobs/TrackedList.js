import { useNavigation } from '@react-navigation/native';
import { Bookmark } from '@tamagui/lucide-icons/icons/Bookmark';
import { CircleX } from '@tamagui/lucide-icons/icons/CircleX';
import { ListChecks } from '@tamagui/lucide-icons/icons/ListChecks';
import { MessagesSquare } from '@tamagui/lucide-icons/icons/MessagesSquare';
import { PartyPopper } from '@tamagui/lucide-icons/icons/PartyPopper';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { Send } from '@tamagui/lucide-icons/icons/Send';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { RecordSyncStatus } from '../../components/sync/RecordSyncStatus';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Text } from '../../components/Text';
import { JOB_STATE_LABELS } from '../../domain/directory/jobs';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectTrackedJobs } from '../../store/directory/selectors';

const STATE_STYLES = {
  saved: { icon: Bookmark, tone: 'neutral' },
  applied: { icon: Send, tone: 'info' },
  interview: { icon: MessagesSquare, tone: 'warning' },
  offer: { icon: PartyPopper, tone: 'primary' },
  rejected: { icon: CircleX, tone: 'danger' },
};

export function TrackedList({ header, onSearchJobs }) {
  const navigation = useNavigation();
  const requirePremium = usePremiumGuard();
  return (
    <ListScreen
      variant="rows"
      header={
        <>
          {header}
          <SyncBanner />
        </>
      }
      items={useSelector(selectTrackedJobs)}
      refresh={useSyncRefresh()}
      getSectionTitle={(entry) => JOB_STATE_LABELS[entry.state]}
      renderItem={(entry) => <TrackedRow entry={entry} />}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title="No tracked jobs"
          text="Track a job to follow it from application to offer."
        >
          <Button label="Search jobs" onPress={onSearchJobs} />
        </EmptyState>
      }
      footer={
        <Button
          variant="soft"
          icon={Plus}
          label="Track a job found elsewhere"
          onPress={requirePremium(() => navigation.navigate('TrackedJob'))}
        />
      }
    />
  );
}

function TrackedRow({ entry }) {
  const navigation = useNavigation();

  function openEntry() {
    if (entry.type === 'saved_item') navigation.navigate('Job', { jobId: entry.itemId });
    else navigation.navigate('TrackedJob', { applicationId: entry.id });
  }

  return (
    <>
      <ListRow
        {...STATE_STYLES[entry.state]}
        title={entry.title}
        subtitle={entry.summary}
        onPress={openEntry}
      >
        {entry.notes ? (
          <Text variant="caption" color="$text" numberOfLines={2}>
            {entry.notes}
          </Text>
        ) : null}
      </ListRow>
      <RecordSyncStatus recordId={entry.id} onEdit={openEntry} />
    </>
  );
}
