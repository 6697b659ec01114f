import { FileCheck } from '@tamagui/lucide-icons/icons/FileCheck';

import { RequirementGroups } from './RequirementGroups';
import { Card, ListCard } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import { DocumentsRow } from '../documents/DocumentsRow';

export function CoverageTab({ step, uncoveredRequirements, onAttach }) {
  const totalCount = step.requirements.length;
  const coveredCount = totalCount - uncoveredRequirements.length;

  return (
    <>
      {coveredCount === totalCount ? (
        <EmptyState
          icon={FileCheck}
          title="Nothing is missing"
          text="Every item in this step has at least one file."
        />
      ) : (
        <Card>
          <Text variant="strong">{`Evidence for ${coveredCount} of ${formatCount(totalCount, 'item')}`}</Text>
          <ProgressBar label="Evidence coverage" percent={(coveredCount * 100) / totalCount} />
          <Text variant="caption">The items below have no file yet.</Text>
        </Card>
      )}
      <RequirementGroups requirements={uncoveredRequirements} onAttach={onAttach} />
      <ListCard>
        <DocumentsRow />
      </ListCard>
    </>
  );
}
