import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { SELF_ID } from '../../domain/ids';
import { useOpenStep } from '../../hooks/useOpenStep';
import { selectRecord } from '../../store/records/selectors';
import { selectStep } from '../../store/route/selectors';

/** Returns a function that opens the screen which a reminder is about, given its id. */
export function useOpenReminder() {
  const navigation = useNavigation();
  const store = useStore();
  const openStep = useOpenStep();
  const openTab = (screen, params) =>
    navigation.navigate('Tabs', { screen, params }, { pop: true });

  function openDueStep(stepId) {
    const step = selectStep(store.getState(), stepId);
    if (step && !step.isLocked) openStep(step);
    else openTab('Roadmap');
  }

  return (reminderId) => {
    const { kind, personId, targetId } =
      selectRecord(store.getState(), 'reminder', reminderId) ?? {};
    switch (kind) {
      case 'expiry':
        return openTab('Home');
      case 'absence':
        return openTab('Absences', { personId });
      case 'step_due':
        return openDueStep(targetId);
      case 'dependant_expiry':
        return navigation.navigate('Family');
      case 'eligibility':
      case 'deadline':
        return personId === SELF_ID
          ? navigation.navigate('Eligibility', { stage: targetId })
          : navigation.navigate('Family');
      default:
        return navigation.navigate('Reminders');
    }
  };
}
