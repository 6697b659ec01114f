import { useNavigation } from '@react-navigation/native';
import { Signpost } from '@tamagui/lucide-icons/icons/Signpost';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { ListCard } from '../../components/Card';
import { DateField } from '../../components/forms/DateField';
import { ListRow } from '../../components/ListRow';
import { validateSwitchDate } from '../../domain/route/validation';
import { updateApplication } from '../../store/route/thunks';

/** The user's answers that move the settlement date. */
export function PlanChoices({ plan }) {
  const navigation = useNavigation();
  const { choices, switchVisa } = plan.settlement;
  const chosenPathway = choices.find(({ key }) => key === plan.application.pathwayKey);
  return (
    <>
      {choices.length > 1 && (
        <ListCard>
          <ListRow
            icon={Signpost}
            title="Your path"
            subtitle={chosenPathway?.title ?? 'Not sure yet. Find out which is yours'}
            onPress={() => navigation.navigate('Pathway')}
          />
        </ListCard>
      )}
      {switchVisa && <SwitchDateField plan={plan} />}
    </>
  );
}

function SwitchDateField({ plan }) {
  const dispatch = useDispatch();
  const [error, setError] = useState();

  function changeSwitchDate(switchDate) {
    const message = validateSwitchDate(switchDate, plan.application, plan.today);
    setError(message);
    if (!message) dispatch(updateApplication({ switchDate }));
  }

  return (
    <DateField
      label="If you switch to a work visa on"
      hint="Your time towards settlement starts when the work visa does."
      error={error}
      value={plan.settlement.switchVisa.startDate}
      onChange={changeSwitchDate}
    />
  );
}
