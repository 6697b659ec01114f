import { render, screen } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../../test/environment';
import { createApp } from '../../../App';

test('shows the Dashboard from the cache while no request has a response', async () => {
  const { adapters } = createEnvironment({ records: [buildApplication()] });
  await createSignedInStore(adapters);
  const App = createApp({ ...adapters, httpAdapter: () => new Promise(() => {}) });

  await render(<App />);

  expect(
    await screen.findByRole('button', { name: /^Next: Save your visa records/ }),
  ).toBeOnTheScreen();
});
