import { useNavigation } from '@react-navigation/native';
import { BookOpen } from '@tamagui/lucide-icons/icons/BookOpen';
import { ExternalLink } from '@tamagui/lucide-icons/icons/ExternalLink';

import { SavableRow } from '../../components/SavableRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

/** A resource with a body opens in the app, and any other in the browser. */
export function ResourceRow({ item, ...props }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const targetProps = item.body
    ? { icon: BookOpen, onPress: () => navigation.navigate('Guide', { item }) }
    : { icon: ExternalLink, role: 'link', onPress: () => openUrl(item.url) };
  return <SavableRow item={item} {...targetProps} {...props} />;
}
