import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { FormField } from '../../components/forms/FormField';
import { IconTile } from '../../components/IconTile';
import { ScreenTitle } from '../../components/ScreenTitle';
import { selectContent } from '../../store/content/slice';

const COUNTRIES = [
  { code: 'UK', name: 'United Kingdom', flag: '🇬🇧' },
  { code: 'CA', name: 'Canada', flag: '🇨🇦' },
  { code: 'US', name: 'United States', flag: '🇺🇸' },
];

export function CountryPage() {
  const { templates } = useSelector(selectContent);
  const options = COUNTRIES.map(({ code, name, flag }) => {
    const isAvailable = templates.some((template) => template.country === code);
    return {
      value: code,
      title: name,
      leading: (
        <IconTile
          tone="neutral"
          text={flag}
          textVariant="heading"
          opacity={isAvailable ? 1 : 0.5}
        />
      ),
      badge: !isAvailable && <Chip tone="info" label="Coming soon" />,
      disabled: !isAvailable,
    };
  });

  return (
    <>
      <ScreenTitle
        title="Where are you planning to stay?"
        subtitle="We will build your route from that country’s rules."
      />
      <FormField component={ChoiceField} name="country" label="Country" options={options} />
    </>
  );
}
