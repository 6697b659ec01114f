import { NewVisaNotice } from './NewVisaNotice';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormField } from '../../components/forms/FormField';
import { listOptions } from '../../components/forms/listOptions';
import { Notice } from '../../components/Notice';
import { ScreenTitle } from '../../components/ScreenTitle';
import { VISA_TYPE_LABELS } from '../../domain/labels';

const DESCRIPTIONS = {
  skilled_worker: 'Includes Health and Care, and Tier 2 (General)',
  spouse_partner: 'Your partner is British or settled',
  student: 'Sponsored by a university or college',
  graduate: 'After a UK degree',
  family: 'As a parent, or on the 10-year family route',
  ilr: 'Called ILR for short. You are already settled',
  citizenship: 'You are already a citizen',
};
const OPTIONS = listOptions(VISA_TYPE_LABELS, DESCRIPTIONS);

export function VisaTypePage() {
  return (
    <>
      <ScreenTitle
        title="Which visa or status do you have now?"
        subtitle="You can find its name in your eVisa, your online record on GOV.UK."
      />
      <NewVisaNotice />
      <FormField
        component={ChoiceField}
        name="visaType"
        rules={{ required: 'Choose your visa or status.' }}
        label="Visa type"
        options={OPTIONS}
      />
      <Notice text="EU settled status, 10-year Long Residence and visas granted before 11&nbsp;Jan&nbsp;2018 have different rules, which Stayward does not calculate." />
    </>
  );
}
