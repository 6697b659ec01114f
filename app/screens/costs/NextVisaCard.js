import { useDispatch } from 'react-redux';

import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { formatMonths } from '../../domain/format';
import { updateApplication } from '../../store/route/thunks';

const LENGTH_LABELS = Object.fromEntries(
  [12, 24, 36, 48, 60].map((monthCount) => [monthCount, formatMonths(monthCount)]),
);

/** The two answers that decide the price of a future work visa. */
export function NextVisaCard({ visaMonths, isHealthAndCare }) {
  const dispatch = useDispatch();
  return (
    <Card paddingBottom="$xs" gap={0}>
      <SelectField
        label="Length of the next work visa"
        optionLabels={LENGTH_LABELS}
        value={String(visaMonths)}
        onChange={(value) => dispatch(updateApplication({ nextVisaMonths: Number(value) }))}
      />
      <SwitchField
        label="Health and Care visa"
        hint="A lower fee, and usually no health surcharge. Check on GOV.UK."
        value={isHealthAndCare}
        onChange={(value) => dispatch(updateApplication({ isHealthAndCare: value }))}
      />
    </Card>
  );
}
