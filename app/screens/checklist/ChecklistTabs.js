import { useNavigation } from '@react-navigation/native';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { AttachSheet } from './AttachSheet';
import { CoverageTab } from './CoverageTab';
import { RequirementGroups } from './RequirementGroups';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SourceLink } from '../../components/SourceLink';
import { Text } from '../../components/Text';
import { selectEvidencedIds } from '../../store/attachments/selectors';

export function ChecklistTabs({ step }) {
  const evidencedIds = useSelector(selectEvidencedIds);
  const [tab, setTab] = useState('checklist');
  // Held here, because a row leaves the Coverage tab as soon as it has a file.
  const [attachTarget, setAttachTarget] = useState(null);

  const uncoveredRequirements = step.requirements.filter(({ id }) => !evidencedIds.has(id));
  const missingCount = uncoveredRequirements.length;
  const tabs = [
    { value: 'checklist', label: 'Checklist' },
    {
      value: 'coverage',
      label: missingCount > 0 ? `Coverage · ${missingCount} missing` : 'Coverage',
    },
  ];

  return (
    <>
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
      {tab === 'checklist' ? (
        <ChecklistTab step={step} onAttach={setAttachTarget} />
      ) : (
        <CoverageTab
          step={step}
          uncoveredRequirements={uncoveredRequirements}
          onAttach={setAttachTarget}
        />
      )}
      {attachTarget && (
        <AttachSheet requirement={attachTarget} onClose={() => setAttachTarget(null)} />
      )}
    </>
  );
}

function ChecklistTab({ step, onAttach }) {
  const navigation = useNavigation();
  return (
    <>
      <RequirementGroups requirements={step.requirements} onAttach={onAttach} />
      <Button
        variant="soft"
        icon={Plus}
        label="Add your own item"
        onPress={() => navigation.navigate('Requirement', { stepId: step.id })}
      />
      <Text variant="caption" textAlign="center">
        This is a starting list. The GOV.UK application form tells you exactly what to send.
      </Text>
      {step.sourceUrl && <SourceLink source={step} />}
    </>
  );
}
