import { CircleCheck } from '@tamagui/lucide-icons/icons/CircleCheck';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { HeldMutationActions } from '../../components/sync/HeldMutationActions';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/format';
import { selectHeldMutations } from '../../store/records/queueSlice';

export function UnsyncedChangesScreen({ navigation }) {
  const mutations = useSelector(selectHeldMutations);
  if (mutations.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CircleCheck}
          title="Nothing to review"
          text="No change is waiting for your decision."
        >
          <Button label="Done" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Text color="$muted">
        These changes are only on this phone. We keep them until you decide.
      </Text>
      {mutations.map((mutation) => (
        <Card key={mutation.id} paddingBottom="$sm">
          <Text variant="strong">{describeChanges(mutation.changes)}</Text>
          <HeldMutationActions mutation={mutation} />
        </Card>
      ))}
    </Screen>
  );
}

function describeChanges([change, ...otherChanges]) {
  const name = getRecordName(change);
  return otherChanges.length > 0 ? `${name}, and ${otherChanges.length} more` : name;
}

function getRecordName(change) {
  if (change.deleted) return 'Something you deleted';
  if (change.type === 'absence') return `Trip from ${formatDate(change.exitDate)}`;
  if (change.type === 'application' || change.type === 'visa') return 'Your route';
  return change.title ?? change.name ?? change.fileName ?? 'Something you saved';
}
