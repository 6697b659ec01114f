import { registerRootComponent } from 'expo';

import { platformAdapters } from './platformAdapters';
import { createPushFake } from './push-fake';
import { createApp } from '../app/App';
import { createBillingFake } from '../test/billing-fake';

const adapters = {
  ...platformAdapters,
  billing: createBillingFake(),
  push: createPushFake(),
};

// Call pushFake.fireMessage() in the debugger's console to deliver a test message.
globalThis.pushFake = adapters.push;
// The screenshot specs replace methods to reach error states.
globalThis.devAdapters = adapters;

registerRootComponent(createApp(adapters));
