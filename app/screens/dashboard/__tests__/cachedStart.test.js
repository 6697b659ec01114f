import { render, screen } from '@testing-library/react-native';

import { buildApplication } from '../../../../test/builders';
import { createEnvironment, createSignedInStore } from '../../../../test/environment';
import { App } from '../../../App';

test('shows the Dashboard from the cache while no request has a response', async () => {
  const { adapters } = createEnvironment({ records: [buildApplication()] });
  await createSignedInStore(adapters);
  const httpAdapter = () => new Promise(() => {});

  await render(<App adapters={{ ...adapters, httpAdapter }} />);

  expect(
    await screen.findByRole('button', { name: /^Next: Save your visa records/ }),
  ).toBeOnTheScreen();
});
