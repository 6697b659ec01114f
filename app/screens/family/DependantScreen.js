import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { DependantVisaFields } from './DependantVisaFields';
import { IdentityFields } from './IdentityFields';
import { ListCard } from '../../components/Card';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { SwitchField } from '../../components/forms/SwitchField';
import { NEW_DEPENDANT, toDependant } from '../../domain/family/dependantForm';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { deleteDependant, saveDependant } from '../../store/family/thunks';

/** Edits the dependant dependantId, or adds one. */
export function DependantScreen({ route, plan }) {
  const { record, isDeleted } = useEditedRecord('dependant', route.params?.dependantId);
  return isDeleted ? null : <DependantForm dependant={record ?? NEW_DEPENDANT} mainPlan={plan} />;
}

function DependantForm({ dependant, mainPlan }) {
  const { application, today } = mainPlan;
  const dispatch = useDispatch();
  const requirePremium = usePremiumGuard();
  const form = useForm({
    defaultValues: {
      ...dependant,
      isIncluded: !dependant.id || application.dependantIds.includes(dependant.id),
    },
  });

  const submitForm = form.handleSubmit(({ isIncluded, ...values }) => {
    dispatch(saveDependant(toDependant(values), { isIncluded }));
  }, showInvalidFormToast);
  const deletion = {
    label: 'Delete family member',
    consequence:
      'Their details and trips are deleted. Ticks, notes and files in your checklists are kept. You cannot undo this.',
    onDelete: () => dispatch(deleteDependant(dependant)),
  };

  return (
    <FormScreen
      form={form}
      deletion={dependant.id && deletion}
      onSubmit={requirePremium(submitForm)}
    >
      <IdentityFields today={today} />
      <DependantVisaFields goal={application.goal} today={today} />
      <ListCard>
        <FormField
          component={SwitchField}
          name="isIncluded"
          label="Include in application"
          hint="Adds their documents to your checklists, and their fees to your costs."
        />
      </ListCard>
    </FormScreen>
  );
}
