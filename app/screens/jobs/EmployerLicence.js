import { useNavigation } from '@react-navigation/native';

import { SponsorCard } from './SponsorCard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/states/Skeleton';
import { describeRegister, LICENCE_CAVEAT } from '../../domain/directory/sponsors';
import { usePagedSearch } from '../../hooks/usePagedSearch';
import { useSearchSponsorsInfiniteQuery } from '../../store/directory/queries';

/** Shows the register's entries whose name is exactly employer. */
export function EmployerLicence({ employer }) {
  const navigation = useNavigation();
  const { items, firstPage, error, retryRequest } = usePagedSearch(useSearchSponsorsInfiniteQuery, {
    q: employer,
  });
  if (firstPage?.register === null) return null;

  const sponsors = items.filter((sponsor) => sponsor.isExactMatch);
  const noticeProps =
    sponsors.length > 0
      ? { text: LICENCE_CAVEAT }
      : {
          text: `We found no exact match for ${employer}. It may be listed under another name.`,
          actionLabel: 'Search the register',
          onPress: () => navigation.navigate('SponsorCheck', { query: employer }),
        };
  return (
    <Section title="Sponsor check">
      {!firstPage && !error && <Skeleton cardCount={1} />}
      <ErrorNotice error={error} onRetry={retryRequest} />
      {sponsors.map((sponsor) => (
        <SponsorCard key={sponsor.id} sponsor={sponsor} />
      ))}
      {firstPage && <Notice title={describeRegister(firstPage.register)} {...noticeProps} />}
    </Section>
  );
}
