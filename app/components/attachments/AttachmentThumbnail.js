import { FileImage } from '@tamagui/lucide-icons/icons/FileImage';
import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useSelector } from 'react-redux';
import { YStack } from 'tamagui';

import { useAdapters } from '../../hooks/useAdapters';
import { getAttachmentUri } from '../../services/attachmentFiles';
import { selectHasLocalFile } from '../../store/attachments/slice';
import { selectProfile } from '../../store/session/slice';

const IMAGE_STYLE = { width: '100%', height: '100%' };

const VARIANTS = {
  row: { box: { width: 48, height: 48 }, iconSize: 22, resizeMode: 'cover' },
  preview: { box: { height: 200 }, iconSize: 64, resizeMode: 'contain' },
};

/** Shows an image that is on this phone, and otherwise an icon for the file's type. */
export function AttachmentThumbnail({ attachment, variant = 'row' }) {
  const { box, iconSize, resizeMode } = VARIANTS[variant];
  const isImage = attachment.mimeType.startsWith('image/');
  const { source, discardSource } = useImageSource(isImage ? attachment : null);
  const Icon = isImage ? FileImage : FileText;

  return (
    <YStack
      aria-hidden
      alignItems="center"
      justifyContent="center"
      overflow="hidden"
      borderRadius="$field"
      backgroundColor="$infoSoft"
      {...box}
    >
      {source ? (
        <Image
          source={source}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={IMAGE_STYLE}
          onError={discardSource}
        />
      ) : (
        <Icon size={iconSize} color="$info" strokeWidth={1.75} />
      )}
    </YStack>
  );
}

function useImageSource(attachment) {
  const { files } = useAdapters();
  const accountId = useSelector((state) => selectProfile(state)?.id);
  const isLocal = useSelector((state) => selectHasLocalFile(state, attachment?.id));
  const uri = isLocal ? getAttachmentUri(files, accountId, attachment) : null;
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!uri) return;
    files.loadImageSource(uri).then(
      (source) => setLoaded({ uri, source }),
      () => setLoaded(null),
    );
  }, [files, uri]);

  // A recycled row must not show the image of its previous attachment.
  return {
    source: loaded?.uri === uri ? loaded.source : null,
    discardSource: () => setLoaded(null),
  };
}
