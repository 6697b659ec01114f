import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Notice } from './Notice';
import { selectIsPremium } from '../store/session/slice';

/** Says what a lapsed plan can no longer do on this screen. Renders nothing with premium. */
export function PremiumNotice({ text }) {
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  if (isPremium) return null;
  return (
    <Notice text={text} actionLabel="See Premium" onPress={() => navigation.navigate('Paywall')} />
  );
}
