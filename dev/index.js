import { registerRootComponent } from 'expo';

import { platformAdapters } from './platformAdapters';
import { App } from '../app/App';
import { createBillingFake } from '../test/billing-fake';

const adapters = {
  ...platformAdapters,
  billing: createBillingFake(),
};

registerRootComponent(() => <App adapters={adapters} />);
