import { buildDependant, buildFamilyPlans } from '../../../../test/builders';
import { formatDateRange } from '../../format';
import { listDependantNotices } from '../dependantNotices';

test('warns of a closing pathway that only the partner still needs', () => {
  const { dependantPlans } = buildFamilyPlans([buildDependant({ visaStart: '2022-02-01' })], {
    visaType: 'ilr',
    visaStart: '2026-10-01',
  });

  expect(listDependantNotices(dependantPlans[0])).toMatchObject([
    { title: `Apply ${formatDateRange('2027-01-04', '2027-01-26')} to settle after 5 years.` },
  ]);
});
