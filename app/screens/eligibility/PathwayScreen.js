import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SourceLink } from '../../components/SourceLink';
import { getShortName } from '../../domain/family/dependants';
import { formatDate, formatMonths } from '../../domain/format';
import { useAutoClose } from '../../hooks/useAutoClose';
import { selectPersonPlan } from '../../store/route/selectors';
import { choosePathway } from '../../store/route/thunks';

const UNDECIDED_OPTION = {
  value: null,
  title: 'Not sure yet',
  description: 'Show me each possible date',
};

/** Chooses the pathway of the main applicant, or of the partner in the `personId` parameter. */
export function PathwayScreen({ route }) {
  const plan = useSelector((state) => selectPersonPlan(state, route.params?.personId));
  const hasSettlement = Boolean(plan?.settlement);
  useAutoClose(!hasSettlement);
  return hasSettlement ? <PathwayForm plan={plan} /> : null;
}

function PathwayForm({ plan }) {
  const dispatch = useDispatch();
  const { choices, isPathwayChosen } = plan.settlement;
  const form = useForm({
    defaultValues: { pathwayKey: isPathwayChosen ? plan.application.pathwayKey : null },
  });
  const pathwayKey = useWatch({ control: form.control, name: 'pathwayKey' });

  const options = choices.map(({ key, title, description, qualifyingMonths }) => ({
    value: key,
    title,
    description,
    badge: <Chip tone="info" label={formatMonths(qualifyingMonths)} />,
  }));
  const { dependant } = plan.sponsorPlan ?? plan;
  const subject = dependant ? getShortName(dependant) : 'you';
  const citedPathway = choices.find(({ key }) => key === pathwayKey) ?? choices[0];

  const submitForm = form.handleSubmit(() => {
    dispatch(choosePathway(plan, pathwayKey));
  });

  return (
    <FormScreen form={form} onSubmit={submitForm}>
      <ScreenTitle title={`Which describes ${subject}?`} subtitle={describeQuestion(choices[0])} />
      <FormField
        component={ChoiceField}
        name="pathwayKey"
        label="Your path"
        options={[...options, UNDECIDED_OPTION]}
      />
      {citedPathway && <SourceLink source={citedPathway} />}
    </FormScreen>
  );
}

function describeQuestion(pathway) {
  const opening = pathway?.effectiveStartDate
    ? `From ${formatDate(pathway.effectiveStartDate)}, your`
    : 'Your';
  return `${opening} answer decides how long settlement takes.`;
}
