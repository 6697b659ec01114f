import { useWatch } from 'react-hook-form';

import { ListCard } from '../../components/Card';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { DateField } from '../../components/forms/DateField';
import { FormField } from '../../components/forms/FormField';
import { listOptions } from '../../components/forms/listOptions';
import { requireDate } from '../../components/forms/rules';
import { SwitchField } from '../../components/forms/SwitchField';
import { ScreenTitle } from '../../components/ScreenTitle';
import { GOAL_LABELS } from '../../domain/labels';
import { validateResidenceStartDate } from '../../domain/route/validation';

const DESCRIPTIONS = {
  settlement: 'Stay with no time limit. This is indefinite leave to remain (ILR)',
  permanent_residence: 'In the UK, this also means ILR',
  citizenship: 'Become British, after you have ILR',
};
const OPTIONS = listOptions(GOAL_LABELS, DESCRIPTIONS);

export function GoalPage() {
  const [goal, visaType, visaStart] = useWatch({ name: ['goal', 'visaType', 'visaStart'] });
  return (
    <>
      <ScreenTitle title="What is your goal?" subtitle="You can change it at any time." />
      <FormField
        component={ChoiceField}
        name="goal"
        rules={{ required: 'Choose your goal.' }}
        label="Goal"
        options={OPTIONS}
      />
      {goal === 'citizenship' && visaType !== 'citizenship' && (
        <>
          <FormField
            component={DateField}
            name="residenceStartDate"
            rules={requireDate(validateResidenceStartDate)}
            label="When did you come to live in the UK?"
            hint="On any visa. Time as a student counts for citizenship."
            initialDate={visaStart}
          />
          <ListCard>
            <FormField
              component={SwitchField}
              name="hasBritishSpouse"
              label="My spouse or civil partner is British"
              hint="You can then apply as soon as you are settled."
            />
          </ListCard>
        </>
      )}
    </>
  );
}
