import { useEffect, useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { validateBackupHeader } from '../../services/backup/backupFile';

/** Picks a file with a backup's header. Its temporary copy is deleted once it is not needed. */
export function useBackupPicker() {
  const { files, pickers } = useAdapters();
  const [file, setFile] = useState(null);
  const { isRunning, error, runAction } = useAsyncAction(async () => {
    const [pickedFile] = await pickers.pickDocuments();
    if (!pickedFile) return;
    setFile(null);
    try {
      await validateBackupHeader({ files }, pickedFile.uri);
      setFile(pickedFile);
    } catch (headerError) {
      await files.deleteFile(pickedFile.uri);
      throw headerError;
    }
  });

  useEffect(() => {
    if (file) return () => void files.deleteFile(file.uri);
  }, [file, files]);

  return { file, error, isPicking: isRunning, pickFile: runAction };
}
