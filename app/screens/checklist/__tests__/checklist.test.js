import { screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../../test/renderApp';

let server;

beforeEach(async () => {
  ({ server } = await renderApp({ records: [buildApplication()] }));
  await pressButton(/^Next: Save your visa records/);
});

async function addOwnItem(title) {
  await pressButton('Add your own item');
  await fillField('Name', title);
  await pressButton('Save');
}

test('shows 25% after one of four requirements is ticked', async () => {
  await pressControl('checkbox', 'Current passport');

  expect(screen.getByText('25%')).toBeOnTheScreen();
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
