import { act, screen, waitFor } from '@testing-library/react-native';

import { buildApplication, buildAttachment } from '../../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../test/renderApp';

let server, adapters;

beforeEach(async () => {
  ({ server, adapters } = await renderApp({ records: [buildApplication()] }));
  await pressButton(/^Next: Save your visa records/);
});

async function addOwnItem(title) {
  await pressButton('Add your own item');
  await fillField('Name', title);
  await pressButton('Save');
}

function findServerItem(title) {
  return server.listRecords('requirement').find((requirement) => requirement.title === title);
}

function receiveChanges(changes) {
  server.writeChanges(changes);
  return act(() => adapters.network.setOnline(true));
}

test('shows 25% after one of four requirements is ticked', async () => {
  await pressControl('checkbox', 'Current passport');

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('keeps a date in the server’s help on one line', () => {
  expect(
    screen.getByText(/31\u00a0Dec\u00a02024/, { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

test('sends a note to the server', async () => {
  await pressButton(/^Current passport/);

  await fillField('Notes', 'Renew in May');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.listRecords('requirement').map(({ notes }) => notes)).toContain('Renew in May'),
  );
});

test('counts an added item in the step', async () => {
  await addOwnItem('TB test');

  expect(await screen.findByText('0 of 5 done')).toBeOnTheScreen();
});

test('deletes an added item after confirmation', async () => {
  await addOwnItem('TB test');
  await pressButton(/^TB test/);

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(await screen.findByText('0 of 4 done')).toBeOnTheScreen();
});

describe('an item that another device deletes while its file is open', () => {
  beforeEach(async () => {
    await addOwnItem('TB test');
    await pressButton(/^TB test/);
    const { type, id } = findServerItem('TB test');
    await receiveChanges([buildAttachment({ requirementId: id })]);
    await pressButton(/^Passport.pdf/);

    await receiveChanges([{ type, id, deleted: true, updatedAt: '2027-02-01T09:00:00.000Z' }]);
  });

  test('leaves the file open', async () => {
    expect(await screen.findByText('Its checklist item was deleted')).toBeOnTheScreen();
  });

  test('closes when the file closes', async () => {
    await pressButton('Delete file');
    await pressButton('Delete');

    expect(await screen.findByText('0 of 4 done')).toBeOnTheScreen();
  });
});

describe('an item with 200 files', () => {
  beforeEach(async () => {
    const requirementId = findServerItem('Current passport').id;
    await receiveChanges(Array.from({ length: 200 }, () => buildAttachment({ requirementId })));
    await pressButton(/^Current passport/);
  });

  test('mounts only 10 of them', () => {
    expect(screen.getAllByText('Passport.pdf')).toHaveLength(10);
  });

  test('lists the rest in Documents', async () => {
    await pressButton('See all 200 files');

    expect(await screen.findByLabelText('Search documents')).toHaveDisplayValue('Current passport');
  });
});
