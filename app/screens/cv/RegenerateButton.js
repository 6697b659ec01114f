import { RefreshCw } from '@tamagui/lucide-icons/icons/RefreshCw';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { RequestButton } from './RequestButton';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useCancellableAction } from '../../hooks/useCancellableAction';
import { generateDraft } from '../../store/cv/thunks';

export function RegenerateButton({ cvDocId }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={RefreshCw}
        label="Generate again"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RegenerateSheet cvDocId={cvDocId} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RegenerateSheet({ cvDocId, onClose }) {
  const dispatch = useDispatch();
  const generation = useCancellableAction(async (signal) => {
    await dispatch(generateDraft(cvDocId, signal));
    onClose();
  });
  const footer = (
    <>
      <RequestButton
        action={generation}
        variant="danger"
        label="Replace draft"
        busyLabel="Generating"
      />
      {!generation.isRunning && <Button variant="text" label="Keep this draft" onPress={onClose} />}
    </>
  );
  return (
    <BottomSheet title="Generate again?" footer={footer} onClose={onClose}>
      <Text color="$muted">A new draft replaces this one. Any edits that you made are lost.</Text>
    </BottomSheet>
  );
}
