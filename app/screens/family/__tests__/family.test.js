import { screen } from '@testing-library/react-native';

import { buildApplication, buildDependant } from '../../../../test/builders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function renderFamily({ dependants = [], isPremium = true } = {}) {
  await renderApp({
    isPremium,
    records: [buildApplication(), ...dependants],
  });
  await openTab('More');
  await pressButton(/^Family/);
}

test('is locked for a free user', async () => {
  await renderFamily({ isPremium: false });

  expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
});

test('masks the passport number', async () => {
  await renderFamily({ dependants: [buildDependant()] });

  expect(screen.getByText('Passport ••••4821')).toBeOnTheScreen();
});

test('warns when the passport expires before the visa', async () => {
  await renderFamily({ dependants: [buildDependant({ passportExpiry: '2028-06-02' })] });

  expect(screen.getByText('This passport expires before the visa.')).toBeOnTheScreen();
});

test('refuses a short passport number', async () => {
  await renderFamily();
  await pressButton('Add a family member');

  await fillField('Passport number', 'AB123');
  await pressButton('Save');

  expect(await screen.findByText('Enter 6 to 12 letters or numbers.')).toBeOnTheScreen();
});

test('does not call a partner’s absences OK after premium has lapsed', async () => {
  await renderFamily({ dependants: [buildDependant()], isPremium: false });

  expect(screen.getByRole('button', { name: /How we worked it out/ })).toHaveTextContent(
    /Not checked/,
  );
});

test('opens the Paywall on including a dependant after premium has lapsed', async () => {
  await renderFamily({ dependants: [buildDependant()], isPremium: false });

  await pressControl('switch', 'Include in application');

  expect(await screen.findByText('Stayward Premium')).toBeOnTheScreen();
});

test('deletes a dependant after premium has lapsed', async () => {
  await renderFamily({ dependants: [buildDependant()], isPremium: false });
  await pressButton(/Amara Okafor/);

  await pressButton('Delete family member');
  await pressButton('Delete');

  expect(await screen.findByText('Your family in one account')).toBeOnTheScreen();
});

test('Home warns of a dependant’s visa that expires soon', async () => {
  await renderApp({ records: [buildApplication(), buildDependant({ visaExpiry: '2027-03-01' })] });

  expect(screen.getByText('Amara’s visa expires on 1 Mar 2027.')).toBeOnTheScreen();
});

test('Home keeps a partner’s next step after the main applicant settles', async () => {
  const partner = buildDependant();

  await renderApp({
    records: [buildApplication({ visaType: 'ilr', dependantIds: [partner.id] }), partner],
  });

  expect(screen.getByText('Next: Save your visa records (Amara)')).toBeOnTheScreen();
});
