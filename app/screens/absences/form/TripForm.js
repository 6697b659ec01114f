import { useDispatch } from 'react-redux';

import { CountryField } from './CountryField';
import { TravellersField } from './TravellersField';
import { TripDateFields } from './TripDateFields';
import { TripImpact } from './TripImpact';
import { useTripForm } from './useTripForm';
import { Button } from '../../../components/Button';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormExitGuard } from '../../../components/forms/FormExitGuard';
import { FormField } from '../../../components/forms/FormField';
import { limitLength } from '../../../components/forms/rules';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { RouteNotices } from '../../../components/RouteNotices';
import { Screen } from '../../../components/Screen';
import { findWithdrawalNotice } from '../../../domain/absences/tripNotices';
import { MAX_REASON_LENGTH, PERMITTED_REASON_LABELS } from '../../../domain/absences/trips';
import { usePremiumGuard } from '../../../hooks/usePremiumGuard';
import { deleteRecord } from '../../../store/records/thunks';

const COUNTRY_RULES = { required: 'Choose a country.' };
const REASON_RULES = limitLength(MAX_REASON_LENGTH);
const TRAVELLER_RULES = { validate: (personIds) => personIds.length > 0 || 'Choose who travels.' };

export function TripForm({ trip }) {
  const dispatch = useDispatch();
  const requirePremium = usePremiumGuard();
  const { control, travellers, draft, hasReturn, dateError, submitForm } = useTripForm(trip);
  const withdrawalNotice = travellers
    .map(({ plan }) => findWithdrawalNotice(plan, draft?.exitDate))
    .find(Boolean);

  const footer = (
    <>
      {dateError && <Notice role="alert" tone="danger" title={dateError} />}
      <Button label="Save trip" onPress={requirePremium(submitForm)} />
    </>
  );
  return (
    <Screen footer={footer}>
      {withdrawalNotice && <RouteNotices notices={[withdrawalNotice]} />}
      {!trip.id && (
        <FormField
          component={TravellersField}
          control={control}
          name="personIds"
          rules={TRAVELLER_RULES}
        />
      )}
      <FormField component={CountryField} control={control} name="country" rules={COUNTRY_RULES} />
      <TripDateFields control={control} />
      {draft &&
        !dateError &&
        travellers.map(({ id, name, plan }) => (
          <TripImpact
            key={id}
            plan={plan}
            trip={draft}
            hasReturn={hasReturn}
            isSponsorTravelling={travellers.some((other) => other.plan === plan.sponsorPlan)}
            personName={travellers.length > 1 ? name : null}
          />
        ))}
      <FormField
        component={TextField}
        control={control}
        name="reason"
        rules={REASON_RULES}
        label="Reason"
        placeholder="For example, family visit"
      />
      <FormField component={PermittedReasonField} control={control} name="permittedReason" />
      {trip.id && (
        <DeleteButton
          label="Delete trip"
          consequence="Its days will no longer be counted. You cannot undo this."
          onDelete={() => dispatch(deleteRecord(trip))}
        />
      )}
      <FormExitGuard control={control} />
    </Screen>
  );
}

function PermittedReasonField(props) {
  return (
    <SelectField
      label="Permitted absence (optional)"
      hint="The Home Office can leave out a trip for a few serious reasons. We still count it, and also show your total if it is accepted."
      placeholder="No special reason"
      optionLabels={PERMITTED_REASON_LABELS}
      onClear={() => props.onChange(null)}
      {...props}
    />
  );
}
