import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { NewVisaNotice } from './NewVisaNotice';
import { VisaDateFields } from '../../components/forms/VisaDateFields';
import { ScreenTitle } from '../../components/ScreenTitle';
import { validateVisaStart } from '../../domain/route/validation';
import { hasExpiry } from '../../domain/route/visas';
import { selectToday } from '../../store/device/slice';

const VISA_TITLES = {
  title: 'What are your visa dates?',
  subtitle: 'Use your current visa. You can add earlier visas afterwards.',
};
const STATUS_TITLES = {
  title: 'When was it granted?',
  subtitle: 'This status has no expiry date.',
};

export function VisaDatesPage() {
  const today = useSelector(selectToday);
  const isTemporary = hasExpiry(useWatch({ name: 'visaType' }));
  return (
    <>
      <ScreenTitle {...(isTemporary ? VISA_TITLES : STATUS_TITLES)} />
      <NewVisaNotice />
      <VisaDateFields
        hasExpiry={isTemporary}
        validateStart={(date, answers) => validateVisaStart(date, answers, today)}
      />
    </>
  );
}
