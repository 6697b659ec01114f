import { useNavigation } from '@react-navigation/native';
import { BriefcaseBusiness } from '@tamagui/lucide-icons/icons/BriefcaseBusiness';
import { ExternalLink } from '@tamagui/lucide-icons/icons/ExternalLink';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { AdvertFields, fromAdvertValues, toAdvertValues } from './AdvertFields';
import { EmployerLicence } from './EmployerLicence';
import { SalaryCheck } from './SalaryCheck';
import { ListCard } from '../../components/Card';
import { FormField } from '../../components/forms/FormField';
import { FormScreen } from '../../components/forms/FormScreen';
import { limitLength } from '../../components/forms/rules';
import { SelectField } from '../../components/forms/SelectField';
import { showInvalidFormToast } from '../../components/forms/showInvalidFormToast';
import { TextField } from '../../components/forms/TextField';
import { ListRow } from '../../components/ListRow';
import { describeEmployer, JOB_STATE_LABELS } from '../../domain/directory/jobs';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePremiumGuard } from '../../hooks/usePremiumGuard';
import { deleteRecord, saveRecord } from '../../store/records/thunks';

const NOTES_RULES = limitLength(5000);

export function TrackedJobForm({ application }) {
  const { id, jobId, state, notes } = application;
  const dispatch = useDispatch();
  const requirePremium = usePremiumGuard();
  const form = useForm({
    defaultValues: { state, notes, ...toAdvertValues(application) },
  });

  const submitForm = form.handleSubmit((values) => {
    const advert = jobId ? {} : fromAdvertValues(values);
    dispatch(
      saveRecord({ ...application, ...advert, state: values.state, notes: values.notes.trim() }),
    );
  }, showInvalidFormToast);
  const deletion = {
    label: 'Stop tracking',
    consequence: 'Its stage and your notes are deleted. You cannot undo this.',
    onDelete: () => dispatch(deleteRecord(application)),
  };

  return (
    <FormScreen form={form} deletion={id && deletion} onSubmit={requirePremium(submitForm)}>
      <AdvertLink application={application} />
      <FormField
        component={SelectField}
        name="state"
        label="Stage"
        optionLabels={JOB_STATE_LABELS}
      />
      {!jobId && <AdvertFields />}
      <FormField
        component={TextField}
        name="notes"
        rules={NOTES_RULES}
        label="Notes"
        placeholder="Contacts, interview dates, what they said about sponsorship"
        multiline
      />
      {id && !jobId && (
        <>
          <SalaryCheck job={application} />
          <EmployerLicence employer={application.employer} />
        </>
      )}
    </FormScreen>
  );
}

function AdvertLink({ application }) {
  const { jobId, applyUrl, title } = application;
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  if (!jobId && !applyUrl) return null;

  const targetProps = jobId
    ? { icon: BriefcaseBusiness, onPress: () => navigation.navigate('Job', { jobId }) }
    : { icon: ExternalLink, role: 'link', onPress: () => openUrl(applyUrl) };
  return (
    <ListCard>
      <ListRow title={title} subtitle={describeEmployer(application)} {...targetProps} />
    </ListCard>
  );
}
