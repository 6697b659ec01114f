import { buildAbsence, buildDependant } from '../../../../test/builders';
import { findLostChanges } from '../lostChanges';

const LATER_TIME = '2027-01-02T09:00:00Z';

test('omits a record of which the server has the same or a later version', () => {
  const [same, older] = [buildAbsence(), buildAbsence()];
  const confirmedTables = { absence: { [same.id]: same, [older.id]: older } };

  expect(findLostChanges(confirmedTables, [same, { ...older, updatedAt: LATER_TIME }])).toEqual([]);
});

test('puts a parent before its child, although the parent was edited later', () => {
  const dependant = buildDependant({ updatedAt: LATER_TIME });
  const trip = buildAbsence({ personId: dependant.id });
  const confirmedTables = {
    absence: { [trip.id]: trip },
    dependant: { [dependant.id]: dependant },
  };

  expect(findLostChanges(confirmedTables, [])).toEqual([dependant, trip]);
});
