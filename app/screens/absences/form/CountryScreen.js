import { useState } from 'react';
import { useSelector } from 'react-redux';

import { SearchField } from '../../../components/forms/SearchField';
import { ListRow } from '../../../components/ListRow';
import { ListScreen } from '../../../components/ListScreen';
import { findCountry, searchCountries } from '../../../domain/countries';
import { selectTravellers } from '../../../store/absences/selectors';
import { FlagTile } from '../FlagTile';

const MAX_RECENT_COUNT = 4;

export function CountryScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const trips = useSelector(selectTravellers).flatMap((traveller) => traveller.trips);
  return (
    <ListScreen
      variant="rows"
      header={
        <SearchField
          label="Search countries"
          placeholder="Search countries"
          value={query}
          onChange={setQuery}
          autoFocus
        />
      }
      items={query.trim() ? listMatches(query.trim()) : listDefaultOptions(trips)}
      keyExtractor={({ section, name }) => `${section}/${name}`}
      getSectionTitle={({ section }) => section}
      renderItem={({ name }) => (
        <ListRow
          tile={<FlagTile countryName={name} />}
          title={name}
          trailing={false}
          onPress={() => navigation.popTo('Trip', { country: name }, { merge: true })}
        />
      )}
    />
  );
}

function listDefaultOptions(trips) {
  const recentNames = [...new Set(trips.map(({ country }) => country).filter(Boolean))];
  return [
    ...recentNames.slice(0, MAX_RECENT_COUNT).map((name) => ({ name, section: 'Recent' })),
    ...searchCountries('').map(({ name }) => ({ name, section: 'All countries' })),
  ];
}

/** The query itself is an option, for a trip to several countries or to a place that is not listed. */
function listMatches(query) {
  const matches = searchCountries(query);
  return findCountry(query)
    ? matches
    : [...matches, { name: query, section: 'Use what you typed' }];
}
