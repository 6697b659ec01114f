import { failAdapter, failRequests, stallRequests } from './support/faults';
import { seedBareAccount, test } from './support/fixtures';
import { seedPremiumAccount } from '../dev/demo/premiumAccount';
import { attachFiles, buildPdfFile } from '../e2e/support/attachments';
import { recordSettlement } from '../e2e/support/routeActions';

test('checklists', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.tapButton(/^Next: /);
  await captureScreen('checklist', 'Export PDF');

  await device.openTab(/^Coverage/);
  await captureScreen('coverage', 'Export PDF');

  await device.openTab('Checklist');
  await device.tapButton(/^1 file for/);
  await captureScreen('item', 'Attach files');

  await device.goBack();
  await device.tapButton('Add your own item');
  await captureScreen('new-item', 'Group');
});

test('documents', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedPremiumAccount);
  await device.openTab('More');
  await device.tapButton(/^Documents/);
  await captureScreen('documents', 'Contract.pdf');

  await device.fillField('Search documents', 'mortgage');
  await captureScreen('documents-no-match', 'No documents match');

  await device.tapButton('Show all documents');
  await device.tapButton(/^Contract.pdf/);
  await captureScreen('document', 'Share');

  await device.tapButton(/^Rename/);
  await captureScreen('rename', 'Save name');

  await device.tapButton('Close');
  await device.tapButton(/^Move/);
  await captureScreen('move', 'Move to');

  await device.goBack();
  await stallRequests(device, '/attachments/*');
  await device.tapButton('Open');
  await captureScreen('downloading', 'Cancel');
});

test('attaching files', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.openTab('More');
  await device.tapButton(/^Documents/);
  await captureScreen('documents-empty', 'No documents yet');

  await device.goBack();
  await device.openTab('Home');
  await device.tapButton(/^Next: /);
  await attachFiles(device, 'Current passport', {
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await captureScreen('attach-refused', 'Notes.txt was not attached');

  await failAdapter(device, {
    adapterName: 'pickers',
    methodName: 'takePhoto',
    code: 'camera_denied',
  });
  await device.tapButton('Take a photo');
  await captureScreen('camera-denied', 'Camera is turned off');

  await device.tapButton('Close');
  await failRequests(device, '/attachments*', { status: 413, code: 'storage_quota_exceeded' });
  await attachFiles(device, 'Current passport', buildPdfFile('Passport.pdf'));
  await captureScreen('badge', 'New badge');

  await device.goBack();
  await captureScreen('upload-refused-banner', 'Passport.pdf could not be uploaded.');

  await device.tapButton(/could not be uploaded/);
  await captureScreen('upload-refused', 'Passport.pdf');

  await device.tapButton('Cancel upload');
  await captureScreen('cancel-upload', 'Keep file');
});

test('a step with a file for every item', async ({ device, openAccount, captureScreen }) => {
  await openAccount(seedBareAccount());
  await device.tapButton(/^Next: /);
  await device.openTab(/^Coverage/);
  for (const title of [
    'Current passport',
    'Your eVisa',
    'Home Office decision letter',
    'Certificate of sponsorship',
  ]) {
    await attachFiles(device, title, buildPdfFile(`${title}.pdf`));
  }
  await captureScreen('coverage-complete', 'Nothing is missing');
});

test('a file that another phone deletes', async ({
  device,
  openDevice,
  openAccount,
  captureScreen,
}) => {
  const email = await openAccount(seedPremiumAccount);
  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  for (const phone of [device, secondDevice]) {
    await phone.openTab('More');
    await phone.tapButton(/^Documents/);
    await phone.tapButton(/^Contract.pdf/);
  }
  await secondDevice.tapButton('Delete file');
  await secondDevice.tapButton('Delete');
  await captureScreen('document-deleted', 'This file was deleted');
});

test('a roadmap that another phone ends', async ({
  device,
  openDevice,
  openAccount,
  captureScreen,
}) => {
  const email = await openAccount(seedBareAccount());
  await device.tapButton(/^Next: /);
  await device.tapButton('Add your own item');
  await device.fillField('Name', 'Tenancy');
  await device.tapButton('Save');
  await attachFiles(device, 'Tenancy', buildPdfFile('Lease.pdf'));
  await device.tapButton(/^1 file for/);
  await device.tapButton('Delete item');
  await device.tapButton('Delete');
  const secondDevice = await openDevice();
  await secondDevice.signIn(email);
  await recordSettlement(secondDevice, '2026-11-02');
  await captureScreen('step-removed', 'This step was removed');

  await device.page.reload();
  await device.openTab('More');
  await device.tapButton(/^Documents/);
  await device.tapButton(/^Lease.pdf/);
  await device.tapButton(/^Move/);
  await captureScreen('move-empty', 'No checklist items');
});
