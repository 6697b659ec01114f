import './browser/preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray, toByteArray } from 'base64-js';

import { DatePicker } from './browser/DatePicker';
import { deviceLock } from './browser/deviceLock';
import { files } from './browser/files';
import { startReportingFontScale } from './browser/fontScale';
import { links } from './browser/links';
import { network } from './browser/network';
import { notifications } from './browser/notifications';
import { pickers } from './browser/pickers';
import { print } from './browser/print';
import { secureStore } from './browser/secureStore';
import { share } from './browser/share';

// End-to-end tests pass the port in the address, because Metro caches inlined variables.
const apiPort =
  new URLSearchParams(window.location.search).get('apiPort') ??
  process.env.EXPO_PUBLIC_DEV_API_PORT;

startReportingFontScale();

/** Stand-ins for the phone's capabilities in the browser preview. */
export const platformAdapters = {
  apiUrl: `http://${window.location.hostname}:${apiPort}`,
  base64: { fromByteArray, toByteArray },
  clock: { getNow: () => Date.now() },
  crypto: window.crypto,
  DatePicker,
  deviceLock,
  files,
  fileSaver: { saveFile: (file) => share.shareFile(file).then(() => true) },
  haptics: { playSelection() {}, playSuccess() {} },
  links,
  network,
  notifications,
  openSocket: (url, protocols) => new WebSocket(url, protocols),
  print,
  pickers,
  secureStore,
  share,
  storage: AsyncStorage,
  wakeLock: { acquireLock() {}, releaseLock() {} },
};
