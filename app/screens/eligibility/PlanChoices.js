import { useNavigation } from '@react-navigation/native';
import { IdCard } from '@tamagui/lucide-icons/icons/IdCard';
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
      <ListCard>
        {choices.length > 1 && (
          <ListRow
            icon={Signpost}
            title={getPathwayTitle(plan)}
            subtitle={chosenPathway?.title ?? 'Not sure yet. Find out which is yours'}
            onPress={() => navigation.navigate('Pathway', { personId: plan.dependant?.id })}
          />
        )}
        {!plan.dependant && (
          <ListRow
            icon={IdCard}
            title="Your earlier visas"
            subtitle="Time on them can count too"
            onPress={() => navigation.navigate('VisaHistory')}
          />
        )}
      </ListCard>
      {switchVisa && !plan.dependant && <SwitchDateField plan={plan} />}
    </>
  );
}

function getPathwayTitle({ dependant, sponsorPlan }) {
  if (!dependant) return 'Your path';
  return sponsorPlan ? 'They follow your path' : 'Their path';
}

function SwitchDateField({ plan }) {
  const dispatch = useDispatch();
  const [error, setError] = useState();

  function changeSwitchDate(switchDate) {
    const message = validateSwitchDate(switchDate, plan);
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
