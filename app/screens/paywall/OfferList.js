import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { Text } from '../../components/Text';

const OFFER_TEXTS = {
  monthly: { title: 'Monthly', description: 'Renews every month' },
  yearly: { title: 'Yearly', description: 'Renews every year' },
  lifetime: { title: 'Lifetime', description: 'Pay once' },
};

export function OfferList({ offers, value, onChange }) {
  const savingPercent = calculateYearlySavingPercent(offers);
  const options = offers.map(({ id, formattedPrice }) => ({
    ...OFFER_TEXTS[id],
    value: id,
    badge: id === 'yearly' && savingPercent > 0 && (
      <Chip tone="warning" label={`Save ${savingPercent}%`} />
    ),
    trailing: <Text variant="strong">{formattedPrice}</Text>,
  }));
  return <ChoiceField label="Plan" options={options} value={value} onChange={onChange} />;
}

function calculateYearlySavingPercent(offers) {
  const { monthly, yearly } = Object.fromEntries(offers.map(({ id, price }) => [id, price]));
  return monthly && yearly ? Math.round((1 - yearly / (monthly * 12)) * 100) : 0;
}
