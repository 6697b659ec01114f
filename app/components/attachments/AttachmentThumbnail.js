import { FileImage } from '@tamagui/lucide-icons/icons/FileImage';
import { FileText } from '@tamagui/lucide-icons/icons/FileText';
import { Image } from 'react-native';
import { YStack } from 'tamagui';

import { useImageSource } from './useImageSource';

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
