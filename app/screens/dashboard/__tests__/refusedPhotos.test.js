import { render, screen } from '@testing-library/react-native';

import { JPEG_CONTENT } from '../../../../test/attachments';
import { buildApplication, buildRecord } from '../../../../test/builders';
import {
  createEnvironment,
  createSignedInStore,
  waitUntilIdle,
} from '../../../../test/environment';
import { pressButton } from '../../../../test/renderApp';
import { MEBIBYTE } from '../../../../test/uploads';
import { createApp } from '../../../App';
import { AppError } from '../../../services/AppError';
import { pickRecoverablePhotos } from '../../../store/attachments/photoRecovery';

const NOTICE_TITLE = 'Your photo for “Passport” was not attached';
let adapters;

/** Leaves the camera open. */
beforeEach(async () => {
  ({ adapters } = createEnvironment({ records: [buildApplication()] }));
  const store = await createSignedInStore(adapters);
  const requirement = buildRecord('requirement', { title: 'Passport' });
  store.dispatch(pickRecoverablePhotos(requirement, () => new Promise(() => {})));
  await waitUntilIdle(store);
});

async function restartApp() {
  const App = createApp(adapters);
  await render(<App />);
}

test('says that a recovered photo is too large', async () => {
  const content = Buffer.concat([JPEG_CONTENT], 25 * MEBIBYTE);
  adapters.pickers.selectFiles({ fileName: null, content });
  adapters.pickers.recoverPhotos.mockImplementation(adapters.pickers.takePhoto);

  await restartApp();

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('This file is 25 MB. The limit is 20 MB.')).toBeOnTheScreen();
});

test('reports a photo that cannot be recovered until the notice is closed', async () => {
  adapters.pickers.recoverPhotos.mockRejectedValue(new AppError('picker_failed', 'read failed'));
  await restartApp();

  await pressButton(/was not attached.*could not get that file/);

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
