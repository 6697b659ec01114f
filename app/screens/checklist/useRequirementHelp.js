import { useSelector } from 'react-redux';

import { describeRequirement } from '../../domain/explanation/requirements';
import { selectContent } from '../../store/content/slice';
import { selectCharge } from '../../store/route/costSelectors';

/** Returns a requirement's help, and the same fee for it as the cost forecast. */
export function useRequirementHelp(requirement) {
  const content = useSelector(selectContent);
  const charge = useSelector((state) => selectCharge(state, requirement.id));
  return { help: describeRequirement(requirement, content, charge), fee: charge?.fee };
}
