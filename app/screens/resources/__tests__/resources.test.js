import { act, screen, waitFor } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { buildPage, buildSolicitor } from '../../../../test/directoryBuilders';
import content from '../../../../test/fixtures/content.json';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

async function openResources(tabName, { solicitors = [buildSolicitor()], ...options } = {}) {
  const environment = await renderApp({ records: [buildApplication()], ...options });
  environment.server.setHandler('GET /solicitors', () => buildPage(solicitors));
  environment.server.setHandler('GET /solicitors/cities', () => ['York']);
  await openTab('More');
  await pressButton(/^Resources/);
  await pressControl('tab', tabName);
  return environment;
}

function listSearches(server) {
  return server.requests
    .filter(({ line }) => line === 'GET /solicitors')
    .map(({ params }) => params);
}

test('opens an official link', async () => {
  const { adapters } = await openResources('Official links');

  await pressControl('link', /^Skilled Worker visa/);

  expect(adapters.links.openUrl).toHaveBeenCalledWith('https://www.gov.uk/skilled-worker-visa');
});

test('shows a guide offline', async () => {
  const { adapters } = await openResources('Guides');
  await act(() => adapters.network.setOnline(false));

  await pressButton(/^Skilled Worker settlement/);

  expect(await screen.findByText('The one-off deadline')).toBeOnTheScreen();
});

test('opens with content from a release that had no resources', async () => {
  const { resources, salaryThresholds, ...earlierContent } = content;

  await openResources('Guides', { content: earlierContent });

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('sends one search for consecutive keystrokes', async () => {
  const { server } = await openResources('Solicitors');

  await fillField('Search solicitors', 'Le');
  await fillField('Search solicitors', 'Leeds');

  await waitFor(() => expect(listSearches(server).map(({ q }) => q)).toEqual(['', 'Leeds']));
});

test('filters by a suggested city', async () => {
  const { server } = await openResources('Solicitors');

  await pressButton('City: Anywhere');
  await pressButton('York');

  await waitFor(() => expect(listSearches(server).at(-1).city).toBe('York'));
});

test.each([
  ['Call Example Law', 'tel:01134960001'],
  ['E-mail Example Law', 'mailto:advice@law.example'],
])('"%s" opens %s', async (label, expectedUrl) => {
  const { adapters } = await openResources('Solicitors');

  await pressButton(label);

  expect(adapters.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('offers no e-mail for a firm without an address', async () => {
  await openResources('Solicitors', { solicitors: [buildSolicitor({ email: null })] });

  await screen.findByText('Call');

  expect(screen.queryByText('E-mail')).toBeNull();
});

test('keeps a saved solicitor callable offline', async () => {
  const { adapters } = await openResources('Solicitors');
  await pressButton('Save Example Law');
  await act(() => adapters.network.setOnline(false));

  await pressControl('tab', 'Saved');

  expect(await screen.findByLabelText('Call Example Law')).toBeOnTheScreen();
});

test('removes a saved item', async () => {
  await openResources('Solicitors');
  await pressButton('Save Example Law');
  await pressControl('tab', 'Saved');

  await pressButton('Remove Example Law from Saved');

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
});

test('repeats a search that failed offline when the connection returns', async () => {
  const { server, adapters } = await openResources('Guides');
  server.isReachable = false;
  await act(() => adapters.network.setOnline(false));
  await pressControl('tab', 'Solicitors');
  await screen.findByText('Needs connection');

  server.isReachable = true;
  await act(() => adapters.network.setOnline(true));

  expect(await screen.findByText('Example Law')).toBeOnTheScreen();
});
