import { useNavigation } from '@react-navigation/native';
import { Plus } from '@tamagui/lucide-icons/icons/Plus';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toasts';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { selectRecords } from '../../store/records/selectors';

// The server's limit on an application's dependantIds.
const MAX_DEPENDANT_COUNT = 50;

export function AddDependantButton() {
  const navigation = useNavigation();
  const requirePremium = usePremiumGuard();
  const dependantCount = useSelector((state) => selectRecords(state, 'dependant').length);

  function addDependant() {
    if (dependantCount < MAX_DEPENDANT_COUNT) navigation.navigate('Dependant');
    else showToast(`You can add up to ${MAX_DEPENDANT_COUNT} family members.`, 'warning');
  }

  return (
    <IconButton icon={Plus} label="New family member" onPress={requirePremium(addDependant)} />
  );
}
