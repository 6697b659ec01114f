import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { deviceLock } from './deviceLock';
import { files } from './files';
import { fileSaver } from './fileSaver';
import { haptics } from './haptics';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { pickers } from './pickers';
import { print } from './print';
import { secureStore } from './secureStore';
import { share } from './share';
import { wakeLock } from './wakeLock';

/**
 * The app stores' billing. A failure is an AppError with the code billing_refused or
 * billing_timeout.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(offerId: string) => Promise<{ receipt: string } | null>} purchase Null if cancelled.
 * @property {() => Promise<{ receipt: string } | null>} restore Null if nothing was bought.
 *
 * @typedef {object} Offer
 * @property {'monthly' | 'yearly' | 'lifetime'} id
 * @property {number} price
 * @property {string} formattedPrice In the currency of the user's store.
 *
 * @typedef {object} PushGateway Remote push. Reminders are scheduled on the phone without one.
 * @property {() => Promise<void>} register Called once signed in with notification permission.
 * @property {(listener: (message: object) => void) => () => void} onMessage Returns unsubscribe.
 *
 * @typedef {typeof deviceAdapters & { apiUrl: string, billing?: Billing, push?: PushGateway }} Adapters
 */

export const deviceAdapters = {
  base64: { fromByteArray, toByteArray },
  clock: { getNow: () => Date.now() },
  crypto,
  DatePicker,
  deviceLock,
  files,
  fileSaver,
  haptics,
  links,
  network,
  notifications,
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  print,
  pickers,
  secureStore,
  share,
  storage: AsyncStorage,
  wakeLock,
};
