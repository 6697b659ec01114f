import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { DependantsField } from './DependantsField';
import { GrantFields } from './GrantFields';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { ScreenTitle } from '../../components/ScreenTitle';
import { showToast } from '../../components/Toasts';
import { canJoinSubmission } from '../../domain/route/planDependant';
import { getNextSubmissionKind, isPermissionExtended } from '../../domain/route/submission';
import { selectRecords } from '../../store/records/selectors';
import { recordGrant } from '../../store/route/visaThunks';
import { selectIsPremium } from '../../store/session/slice';

/** Records an extension, a switch, settlement or citizenship. The `kind` parameter preselects one. */
export function GrantScreen({ route, plan: latestPlan }) {
  const dispatch = useDispatch();
  // Saving replaces the current visa, which must not change the form while its screen closes.
  const [plan] = useState(latestPlan);
  const isPremium = useSelector(selectIsPremium);
  const dependants = useSelector((state) => selectRecords(state, 'dependant'));
  const form = useForm({
    defaultValues: {
      kind: route.params?.kind ?? getNextSubmissionKind(plan),
      visaType: plan.application.submittedVisaType,
      visaStart: null,
      visaExpiry: null,
      firstEntryDate: null,
      appliedBeforeExpiry: isPermissionExtended(plan) ? true : null,
      dependantIds: [],
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const candidates = dependants.filter((dependant) => canJoinSubmission(dependant, plan, kind));

  const submitForm = form.handleSubmit(({ dependantIds, ...grant }) => {
    const grantedDependants = candidates.filter(({ id }) => dependantIds.includes(id));
    dispatch(recordGrant(grant, grantedDependants));
    showToast('Congratulations. Your dates and steps are updated.');
  }, showInvalidFormToast);

  return (
    <FormScreen form={form} onSubmit={submitForm}>
      <ScreenTitle
        title="What were you granted?"
        subtitle="Your ticks, notes and files are all kept."
      />
      <GrantFields plan={plan} />
      {isPremium && candidates.length > 0 && (
        <FormField component={DependantsField} name="dependantIds" dependants={candidates} />
      )}
    </FormScreen>
  );
}
