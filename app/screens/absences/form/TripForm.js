import { useDispatch } from 'react-redux';

import { CountryField } from './CountryField';
import { TravellersField } from './TravellersField';
import { TripDateFields } from './TripDateFields';
import { TripImpact } from './TripImpact';
import { useTripForm } from './useTripForm';
import { FormField } from '../../../components/forms/FormField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { limitLength } from '../../../components/forms/rules';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Notice } from '../../../components/Notice';
import { RouteNotices } from '../../../components/RouteNotices';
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
  const { form, travellers, draft, hasReturn, dateError, submitForm } = useTripForm(trip);
  const withdrawalNotice = travellers
    .map(({ plan }) => findWithdrawalNotice(plan, draft?.exitDate))
    .find(Boolean);
  const deletion = {
    label: 'Delete trip',
    consequence: 'Its days will no longer be counted. You cannot undo this.',
    onDelete: () => dispatch(deleteRecord(trip)),
  };

  return (
    <FormScreen
      form={form}
      submitLabel="Save trip"
      notice={dateError && <Notice role="alert" tone="danger" {...dateError} />}
      deletion={trip.id && deletion}
      onSubmit={requirePremium(submitForm)}
    >
      {withdrawalNotice && <RouteNotices notices={[withdrawalNotice]} />}
      {!trip.id && (
        <FormField component={TravellersField} name="personIds" rules={TRAVELLER_RULES} />
      )}
      <FormField component={CountryField} name="country" rules={COUNTRY_RULES} />
      <TripDateFields control={form.control} />
      {draft &&
        !dateError &&
        travellers.map(({ id, name, plan }) => (
          <TripImpact
            key={id}
            plan={plan}
            trip={draft}
            hasReturn={hasReturn}
            isSponsorTravelling={travellers.some((other) => other.plan === plan.sponsorPlan)}
            personName={travellers.length > 1 || plan.dependant ? name : null}
          />
        ))}
      <FormField
        component={TextField}
        name="reason"
        rules={REASON_RULES}
        label="Reason (optional)"
        placeholder="Such as a holiday"
      />
      <FormField component={PermittedReasonField} name="permittedReason" />
    </FormScreen>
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
