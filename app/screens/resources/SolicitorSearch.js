import { Scale } from '@tamagui/lucide-icons/icons/Scale';
import { SearchX } from '@tamagui/lucide-icons/icons/SearchX';
import { XStack, YStack } from 'tamagui';

import { CityFilter } from './CityFilter';
import { SolicitorCard } from './SolicitorCard';
import { Button } from '../../components/Button';
import { FootnoteLink } from '../../components/FootnoteLink';
import { SearchField } from '../../components/forms/SearchField';
import { SearchResultsScreen } from '../../components/SearchResultsScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { toSavedSolicitor } from '../../domain/directory/savedItems';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useSearchSolicitorsInfiniteQuery } from '../../store/directory/queries';

const MIN_SEARCH_WIDTH = 190;
const ADVISER_REGISTER_URL = 'https://www.gov.uk/find-an-immigration-adviser';

export function SolicitorSearch({ header, criteria, onChange }) {
  const openUrl = useOpenUrl();
  const search = usePagedSearch(useSearchSolicitorsInfiniteQuery, criteria);
  const searchColumnStyle = useColumnStyle(MIN_SEARCH_WIDTH);

  const emptyState =
    search.query || criteria.city ? (
      <EmptyState
        icon={SearchX}
        tone="info"
        title="No solicitors found"
        text="Try a nearby city. Many firms also advise by phone or video."
      >
        <Button label="Show all solicitors" onPress={() => onChange({ q: '', city: '' })} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={Scale}
        title="No solicitors listed yet"
        text="You can find a regulated adviser on GOV.UK."
      >
        <Button label="Find an adviser" onPress={() => openUrl(ADVISER_REGISTER_URL)} />
      </EmptyState>
    );

  return (
    <SearchResultsScreen
      search={search}
      header={
        <>
          {header}
          <XStack flexWrap="wrap" gap="$sm" alignItems="center">
            <YStack {...searchColumnStyle}>
              <SearchField
                label="Search solicitors"
                placeholder="Firm or specialty"
                value={criteria.q}
                onChange={(q) => onChange({ ...criteria, q })}
              />
            </YStack>
            <CityFilter city={criteria.city} onChange={(city) => onChange({ ...criteria, city })} />
          </XStack>
          <FootnoteLink
            url={ADVISER_REGISTER_URL}
            prefix="Approved by Stayward, not by the government. Check any firm on the "
            linkText="official adviser register"
            suffix="."
          />
        </>
      }
      renderItem={(solicitor) => <SolicitorCard item={toSavedSolicitor(solicitor)} isApproved />}
      emptyState={emptyState}
    />
  );
}
