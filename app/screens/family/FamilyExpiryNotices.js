import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { findExpiryNotice } from '../../domain/family/dependantNotices';
import { selectDependantPlans } from '../../store/route/selectors';

export function FamilyExpiryNotices() {
  const navigation = useNavigation();
  const dependantPlans = useSelector(selectDependantPlans);
  return dependantPlans.map((plan) => {
    const notice = findExpiryNotice(plan);
    return (
      notice && (
        <Notice
          key={plan.dependant.id}
          actionLabel="See your family"
          onPress={() => navigation.navigate('Family')}
          {...notice}
        />
      )
    );
  });
}
