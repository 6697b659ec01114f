import { BadgeCheck } from '@tamagui/lucide-icons/icons/BadgeCheck';
import { Building2 } from '@tamagui/lucide-icons/icons/Building2';
import { SearchX } from '@tamagui/lucide-icons/icons/SearchX';

import { SponsorCard } from './SponsorCard';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/forms/SearchField';
import { Notice } from '../../components/Notice';
import { SearchResultsScreen } from '../../components/SearchResultsScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { describeRegister, LICENCE_CAVEAT } from '../../domain/directory/sponsors';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useSearchSponsorsInfiniteQuery } from '../../store/directory/queries';

const REGISTER_URL =
  'https://www.gov.uk/government/publications/register-of-licensed-sponsors-workers';

export function SponsorSearch({ header, query, onChange }) {
  const openUrl = useOpenUrl();
  const search = usePagedSearch(useSearchSponsorsInfiniteQuery, { q: query });
  const register = search.firstPage?.register;
  return (
    <SearchResultsScreen
      search={search}
      header={
        <>
          {header}
          <SearchField
            label="Search sponsors"
            placeholder="Employer’s name"
            value={query}
            onChange={onChange}
          />
          {register && <Notice title={describeRegister(register)} text={LICENCE_CAVEAT} />}
        </>
      }
      getSectionTitle={(sponsor) => (sponsor.isApproximate ? 'Similar names' : '')}
      renderItem={(sponsor) => <SponsorCard sponsor={sponsor} />}
      emptyState={
        <EmptyState {...getEmptyContent(register, search.query)}>
          <Button
            role="link"
            variant="text"
            label="Open the register on GOV.UK"
            onPress={() => openUrl(REGISTER_URL)}
          />
        </EmptyState>
      }
    />
  );
}

function getEmptyContent(register, query) {
  if (!register) {
    return {
      icon: Building2,
      tone: 'info',
      title: 'The register is not here yet',
      text: 'For now, check the employer on GOV.UK.',
    };
  }
  if (query) {
    return {
      icon: SearchX,
      tone: 'info',
      title: 'Not found on the register',
      text: 'Try the employer’s legal name. It is often at the bottom of their website.',
    };
  }
  return {
    icon: BadgeCheck,
    title: 'Can they sponsor you?',
    text: 'Type an employer’s name to see if they hold a sponsor licence.',
  };
}
