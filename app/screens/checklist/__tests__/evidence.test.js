import { act, fireEvent, screen } from '@testing-library/react-native';

import { addAttachmentRoutes, JPEG_CONTENT, PDF_FILE } from '../../../../test/attachments';
import { buildApplication, buildDependant, buildRecord } from '../../../../test/builders';
import content from '../../../../test/fixtures/content.json';
import { openTab, pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { AppError } from '../../../services/AppError';

let server, adapters;

async function openChecklist(options) {
  ({ server, adapters } = await renderApp({ records: [buildApplication()], ...options }));
  addAttachmentRoutes(server);
  await pressButton(/^Next: Save your visa records/);
}

/** Sends the event of the native back gesture. */
function closeChecklist() {
  return fireEvent(screen.getByText('Checklist'), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
}

async function attachToPassport(...files) {
  adapters.pickers.selectFiles(...files);
  await pressButton('Attach to Current passport');
  await pressButton('Choose files');
}

test('acceptance 4: the Dashboard shows 25% and a badge for four requirements in all', async () => {
  const templates = content.templates.map((template) => ({
    ...template,
    steps: template.steps.slice(0, 1),
  }));
  await openChecklist({ content: { ...content, templates } });

  await attachToPassport(PDF_FILE);
  await pressControl('checkbox', 'Current passport');
  await closeChecklist();

  expect(await screen.findByRole('button', { name: /^Readiness\s*25%/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('First document badge, earned')).toBeOnTheScreen();
});

test('celebrates the first document briefly', async () => {
  await openChecklist();
  await attachToPassport(PDF_FILE);
  await screen.findByText('You added your first document');

  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.queryByText('New badge')).toBeNull();
  expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('attaches the valid files of a selection and names the refused one', async () => {
  await openChecklist();

  await attachToPassport({ fileName: 'Letter.docx', content: 'PK' }, PDF_FILE);

  expect(await screen.findByText(/^We cannot use DOCX files/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByLabelText('1 file for Current passport')).toBeOnTheScreen();
});

test('offers the file picker if the camera is denied', async () => {
  await openChecklist();
  adapters.pickers.takePhoto.mockRejectedValue(new AppError('camera_denied'));
  await pressButton('Attach to Current passport');
  await pressButton('Take a photo');
  await screen.findByText('Camera is turned off');

  await pressButton('Choose files');

  expect(adapters.pickers.pickDocuments).toHaveBeenCalled();
});

test('names a photo after its requirement', async () => {
  await openChecklist();
  adapters.pickers.selectFiles({ fileName: null, content: JPEG_CONTENT });
  await pressButton(/^Current passport/);
  await pressButton('Attach files');

  await pressButton('Take a photo');

  expect(await screen.findByText('Current passport.jpg')).toBeOnTheScreen();
});

test('removes a requirement from Coverage once it has a file', async () => {
  await openChecklist();
  await pressControl('tab', 'Coverage · 4 missing');

  await attachToPassport(PDF_FILE);

  expect(await screen.findByText('Coverage · 3 missing')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Current passport' })).toBeNull();
});

describe('a file that is not uploaded', () => {
  beforeEach(async () => {
    await openChecklist();
    await act(() => adapters.network.setOnline(false));
    await attachToPassport(PDF_FILE);
    await screen.findByLabelText(/^1 file for Current passport/);
  });

  test('is counted in the banner', () => {
    expect(screen.getByText('You are offline. 1 file will sync later.')).toBeOnTheScreen();
  });

  test('is counted in the sign-out warning', async () => {
    await closeChecklist();
    await openTab('More');
    await pressButton(/^Settings/);

    await pressButton('Sign out');

    expect(screen.getByText(/You will lose 1 file/)).toBeOnTheScreen();
  });
});

test('names the dependant whom a requirement is for', async () => {
  await openChecklist();
  const dependant = buildDependant();
  const { id, updatedAt, ...fields } = server.listRecords('requirement')[0];
  server.writeChanges([
    dependant,
    buildRecord('requirement', { ...fields, key: null, personId: dependant.id }),
  ]);

  await act(() => adapters.network.setOnline(true));

  expect(await screen.findByText('For Amara Okafor')).toBeOnTheScreen();
});
