import { useState } from 'react';

import { SponsorSearch } from './SponsorSearch';

export function SponsorCheckScreen({ route }) {
  const [query, setQuery] = useState(route.params.query);
  return <SponsorSearch query={query} onChange={setQuery} />;
}
