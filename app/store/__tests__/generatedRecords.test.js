import { buildApplication } from '../../../test/builders';
import { createEnvironment, createSignedInStore, waitUntilIdle } from '../../../test/environment';
import { updateApplication } from '../route/thunks';
import { refreshRequested } from '../sync/slice';

let server, store;

beforeEach(async () => {
  const environment = createEnvironment({ records: [buildApplication()] });
  server = environment.server;
  store = await createSignedInStore(environment.adapters);
});

const findServerStep = (title) =>
  server.listRecords('route_step').find((step) => step.title === title);

test('stores the steps of a route on the server', () => {
  expect(findServerStep('Apply for settlement').dueDate).toBe('2029-01-10');
});

test('moves a stored due date when the pathway changes', async () => {
  store.dispatch(updateApplication({ pathwayKey: 'work_standard' }));
  await waitUntilIdle(store);

  expect(findServerStep('Apply for settlement').dueDate).toBe('2034-01-10');
});

test('leaves stored requirements unchanged when their templates change', async () => {
  const expectedRequirements = server.listRecords('requirement');
  const requirements = server.content.requirements.map((template) => ({
    ...template,
    title: 'Renamed',
  }));
  server.content = { ...server.content, requirements };

  store.dispatch(refreshRequested());
  await waitUntilIdle(store);

  expect(server.listRecords('requirement')).toEqual(expectedRequirements);
});
