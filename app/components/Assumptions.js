import { useSelector } from 'react-redux';

import { Text } from './Text';
import { listAssumptions } from '../domain/explanation/summaries';
import { selectAreAbsencesChecked } from '../store/route/selectors';

/** The small print that accompanies every eligibility date. */
export function Assumptions({ plan, ...props }) {
  const areAbsencesChecked = useSelector(selectAreAbsencesChecked);
  const assumptions = listAssumptions(plan, { areAbsencesChecked });
  if (assumptions.length === 0) return null;
  return (
    <Text variant="caption" {...props}>
      {assumptions.join(' ')}
    </Text>
  );
}
