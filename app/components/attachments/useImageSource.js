import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { getAttachmentUri } from '../../services/attachmentFiles';
import { selectHasLocalFile } from '../../store/attachments/slice';
import { selectProfile } from '../../store/session/slice';

/** source is null unless attachment, which is optional, is on this phone and has loaded. */
export function useImageSource(attachment) {
  const { files } = useAdapters();
  const accountId = useSelector((state) => selectProfile(state)?.id);
  const isLocal = useSelector((state) => selectHasLocalFile(state, attachment?.id));
  const uri = isLocal ? getAttachmentUri(files, accountId, attachment) : null;
  const [loadedImage, setLoadedImage] = useState(null);

  useEffect(() => {
    if (!uri) return;
    files.loadImageSource(uri).then(
      (source) => setLoadedImage({ uri, source }),
      () => setLoadedImage(null),
    );
  }, [files, uri]);

  // A recycled row must not show the image of its previous attachment.
  return {
    source: loadedImage?.uri === uri ? loadedImage.source : null,
    discardSource: () => setLoadedImage(null),
  };
}
