import { useNavigation } from '@react-navigation/native';

/** Returns the handler of every "Find a solicitor" link. */
export function useFindSolicitor() {
  const navigation = useNavigation();
  return () => navigation.navigate('Resources', { tab: 'solicitors' });
}
