import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsPremium } from '../store/session/slice';

/** Returns a function that wraps a handler, so that without premium it opens the Paywall instead. */
export function usePremiumGuard() {
  const navigation = useNavigation();
  const isPremium = useSelector(selectIsPremium);
  return (handler) => (isPremium ? handler : () => navigation.navigate('Paywall'));
}
