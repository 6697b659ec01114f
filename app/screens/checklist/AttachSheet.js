import { Camera } from '@tamagui/lucide-icons/icons/Camera';
import { FolderOpen } from '@tamagui/lucide-icons/icons/FolderOpen';
import { Images } from '@tamagui/lucide-icons/icons/Images';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Spinner, YStack } from 'tamagui';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { ACCEPTED_FILES_TEXT } from '../../domain/evidence/attachments';
import { formatRequirementLabel } from '../../domain/evidence/documents';
import { PICKER_MIME_TYPES } from '../../domain/evidence/fileTypes';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../services/errorMessages';
import { selectPersonName } from '../../store/attachments/documentSelectors';
import { pickRecoverablePhotos } from '../../store/attachments/photoRecovery';
import { attachFiles } from '../../store/attachments/thunks';

/** Stays open behind the picker, because iOS cannot present one while a modal is closing. */
export function AttachSheet({ requirement, onClose }) {
  const dispatch = useDispatch();
  const { links, pickers } = useAdapters();
  const personName = useSelector((state) => selectPersonName(state, requirement));
  const [refusals, setRefusals] = useState([]);

  const { runAction, isRunning, error } = useAsyncAction(async (pickFiles) => {
    setRefusals([]);
    const pickedFiles = await pickFiles();
    const newRefusals = await dispatch(attachFiles(requirement, pickedFiles));
    if (pickedFiles.length > 0 && newRefusals.length === 0) onClose();
    else setRefusals(newRefusals);
  });

  const pickDocuments = () =>
    runAction(() => pickers.pickDocuments({ mimeTypes: PICKER_MIME_TYPES, allowsMultiple: true }));
  const takePhoto = () =>
    runAction(() => dispatch(pickRecoverablePhotos(requirement, pickers.takePhoto)));
  const pickPhotos = () =>
    runAction(() => dispatch(pickRecoverablePhotos(requirement, pickers.pickPhotos)));

  if (error?.code === 'camera_denied') {
    return (
      <BottomSheet title="Camera is turned off" onClose={onClose}>
        <Text color="$muted">{getErrorMessage(error)}</Text>
        <Button icon={FolderOpen} label="Choose files" onPress={pickDocuments} />
        <Button variant="text" label="Open settings" onPress={() => links.openSettings()} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Attach evidence" onClose={onClose}>
      <Text color="$muted">{formatRequirementLabel(requirement, personName)}</Text>
      <ErrorNotice error={error} />
      {refusals.map(({ fileName, reason }, index) => (
        <Notice
          key={index}
          role="alert"
          tone="danger"
          title={`${fileName} was not attached`}
          text={reason}
        />
      ))}
      <YStack>
        <ListRow icon={Camera} title="Take a photo" onPress={takePhoto} />
        <Divider />
        <ListRow icon={Images} title="Choose photos" onPress={pickPhotos} />
        <Divider />
        <ListRow icon={FolderOpen} title="Choose files" onPress={pickDocuments} />
      </YStack>
      {isRunning ? (
        <Spinner aria-label="Adding files" color="$primary" />
      ) : (
        <Text variant="caption">{ACCEPTED_FILES_TEXT}</Text>
      )}
    </BottomSheet>
  );
}
