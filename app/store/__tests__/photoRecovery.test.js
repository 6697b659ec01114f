import { addAttachmentRoutes, JPEG_CONTENT } from '../../../test/attachments';
import { buildProfile, buildRecord } from '../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../test/environment';
import { pickRecoverablePhotos } from '../attachments/photoRecovery';

const REQUIREMENT = buildRecord('requirement', { title: 'Passport' });
let server, adapters;

async function restartApp() {
  await createSignedInStore(adapters);
  await jest.advanceTimersByTimeAsync(0);
}

/** Leaves the camera open, with its photo in a temporary file. */
beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, adapters } = createEnvironment());
  addAttachmentRoutes(server);
  const store = await createSignedInStore(adapters);
  store.dispatch(pickRecoverablePhotos(REQUIREMENT, () => new Promise(() => {})));
  await jest.advanceTimersByTimeAsync(0);
  adapters.pickers.selectFiles({ fileName: null, content: JPEG_CONTENT });
  adapters.pickers.recoverPhotos.mockResolvedValue(await adapters.pickers.takePhoto());
});

afterEach(() => jest.clearAllTimers());

test('attaches the photo to its requirement at the next start', async () => {
  await restartApp();

  expect(server.listRecords('attachment')).toMatchObject([
    { requirementId: REQUIREMENT.id, fileName: 'Passport.jpg' },
  ]);
});

test('attempts the recovery at one start only', async () => {
  await restartApp();

  await restartApp();

  expect(adapters.pickers.recoverPhotos).toHaveBeenCalledTimes(1);
});

test('does not attach the photo in another account', async () => {
  server.profile = buildProfile();

  await restartApp();

  expect(server.listRecords('attachment')).toEqual([]);
});
