import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SourceLink } from '../../components/SourceLink';
import { getShortName } from '../../domain/family/dependants';
import { formatDate, formatMonths } from '../../domain/format';
import { selectPersonPlan } from '../../store/route/selectors';
import { choosePathway } from '../../store/route/thunks';

const UNDECIDED_OPTION = {
  value: null,
  title: 'Not sure yet',
  description: 'Show me each possible date',
};

export function PathwayScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const plan = useSelector((state) => selectPersonPlan(state, route.params?.personId));
  const { choices = [], isPathwayChosen } = plan?.settlement ?? {};
  const [pathwayKey, setPathwayKey] = useState(
    isPathwayChosen ? plan.application.pathwayKey : null,
  );

  const options = choices.map(({ key, title, description, qualifyingMonths }) => ({
    value: key,
    title,
    description,
    badge: <Chip tone="info" label={formatMonths(qualifyingMonths)} />,
  }));
  const { dependant } = plan?.sponsorPlan ?? plan ?? {};
  const subject = dependant ? getShortName(dependant) : 'you';
  const citedPathway = choices.find(({ key }) => key === pathwayKey) ?? choices[0];

  function savePathway() {
    dispatch(choosePathway(plan, pathwayKey));
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label="Save" disabled={!plan} onPress={savePathway} />}>
      <ScreenTitle title={`Which describes ${subject}?`} subtitle={describeQuestion(choices[0])} />
      <ChoiceField
        label="Your path"
        options={[...options, UNDECIDED_OPTION]}
        value={pathwayKey}
        onChange={setPathwayKey}
      />
      {citedPathway && <SourceLink source={citedPathway} />}
    </Screen>
  );
}

function describeQuestion(pathway) {
  const opening = pathway?.effectiveStartDate
    ? `From ${formatDate(pathway.effectiveStartDate)}, your`
    : 'Your';
  return `${opening} answer decides how long settlement takes.`;
}
