import { buildDependant, buildFamilyPlans } from '../../../../test/builders';
import { isPermissionExtended } from '../../route/submission';

const PENDING_SETTLEMENT = {
  pathwayKey: 'work_public_service',
  status: 'submitted',
  submissionKind: 'settlement',
  submittedDate: '2029-01-02',
  today: '2029-01-03',
};

test.each([
  { visaStart: '2024-01-10', expected: true },
  { visaStart: '2024-05-01', expected: false },
])(
  'pending settlement covers a partner since $visaStart and their child: $expected',
  ({ visaStart, expected }) => {
    const dependants = [buildDependant({ visaStart }), buildDependant({ relationship: 'child' })];

    const { dependantPlans } = buildFamilyPlans(dependants, PENDING_SETTLEMENT);

    expect(dependantPlans.map(isPermissionExtended)).toEqual([expected, expected]);
  },
);
