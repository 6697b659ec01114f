import { createAdaptersFake } from '../../../test/adapters-fake';
import { buildApplication } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { celebrationEnded, selectCelebratedBadge } from '../badges/slice';
import { saveRecords } from '../records/thunks';
import { selectRoadmap } from '../route/selectors';

let server, store, steps;

const listBadgeKinds = () => server.listRecords('badge').map(({ kind }) => kind);

async function setStepsDone(changedSteps, done) {
  const requirements = changedSteps.flatMap((step) => step.requirements);
  store.dispatch(saveRecords(requirements.map((requirement) => ({ ...requirement, done }))));
  await waitUntilIdle(store);
}

beforeEach(async () => {
  const environment = createEnvironment({ records: [buildApplication()] });
  server = environment.server;
  store = await createSignedInStore(environment.adapters);
  ({ steps } = selectRoadmap(store.getState()));
});

test('awards a badge for each complete step and one at 100%', async () => {
  await setStepsDone(steps, true);

  expect(listBadgeKinds()).toEqual([...steps.map(() => 'step_complete'), 'ready_100']);
});

test('awards and celebrates a step once, however often it is completed', async () => {
  await setStepsDone([steps[0]], true);
  store.dispatch(celebrationEnded());

  await setStepsDone([steps[0]], false);
  await setStepsDone([steps[0]], true);

  expect(listBadgeKinds()).toEqual(['step_complete']);
  expect(selectCelebratedBadge(store.getState())).toBeNull();
});

test('does not celebrate on another device', async () => {
  await setStepsDone([steps[0]], true);

  const otherStore = await createSignedInStore(
    createAdaptersFake({ httpAdapter: server.httpAdapter }),
  );

  expect(selectCelebratedBadge(otherStore.getState())).toBeNull();
});
