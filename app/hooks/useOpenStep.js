import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a step's checklist, or the Paywall if the step is locked. */
export function useOpenStep() {
  const navigation = useNavigation();
  return (step) =>
    step.isLocked
      ? navigation.navigate('Paywall')
      : navigation.navigate('Checklist', { stepId: step.id });
}
