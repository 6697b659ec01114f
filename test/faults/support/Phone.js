import { setTimeout as sleep } from 'node:timers/promises';

import { buildJobApplication } from './records';
import { waitUntil } from './waitUntil';
import { selectUploads } from '../../../app/store/attachments/selectors';
import { attachFiles } from '../../../app/store/attachments/thunks';
import { createStore } from '../../../app/store/createStore';
import { selectQueue } from '../../../app/store/records/queueSlice';
import { selectRecords } from '../../../app/store/records/selectors';
import { saveRecord } from '../../../app/store/records/thunks';
import { signIn, signOut } from '../../../app/store/session/thunks';
import { startLiveUpdates } from '../../../app/store/sync/live';
import { selectIsSyncing, selectSyncError } from '../../../app/store/sync/slice';
import { createAdaptersFake } from '../../adapters-fake';
import { buildRecord } from '../../builders';
import { buildForm } from '../../uploads';

const EDIT_INTERVAL_MS = 40;
const MAX_EDIT_COUNT = 150;

/** The app's real store, with real timers, HTTP and WebSocket. No test tells it to retry. */
export class Phone {
  #adapters;
  #credentials;
  #stopLiveUpdates;

  constructor(apiUrl, credentials) {
    this.#credentials = credentials;
    this.#adapters = createAdaptersFake({
      apiUrl,
      clock: { getNow: Date.now },
      httpAdapter: 'fetch',
      openSocket: (url, protocols) => new WebSocket(url, protocols),
    });
    const { files } = this.#adapters;
    files.uploadFile = async (uri, { url, headers, signal }) => {
      const body = buildForm(files.contents.get(uri));
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    };
    this.store = createStore(this.#adapters);
  }

  get state() {
    return this.store.getState();
  }

  get isSynced() {
    const { state } = this;
    const pendingCount = selectQueue(state).length + selectUploads(state).length;
    return pendingCount === 0 && !selectIsSyncing(state) && !selectSyncError(state);
  }

  async start() {
    await this.store.dispatch(signIn(this.#credentials));
    this.#stopLiveUpdates = this.store.dispatch(startLiveUpdates());
    await waitUntil(() => this.isSynced);
  }

  async stop() {
    this.#stopLiveUpdates?.();
    await this.store.dispatch(signOut());
  }

  listRecords(type) {
    return selectRecords(this.state, type);
  }

  /** Saves job applications until the promise action resolves, and resolves to them. */
  async saveRecordsDuring(action) {
    const records = [];
    const completion = action.then(() => true);
    do {
      records.push(this.store.dispatch(saveRecord(buildJobApplication())));
    } while (
      records.length < MAX_EDIT_COUNT &&
      !(await Promise.race([completion, sleep(EDIT_INTERVAL_MS)]))
    );
    await completion;
    return records;
  }

  async attachFile(content) {
    const { pickers } = this.#adapters;
    pickers.selectFiles({ fileName: 'scan.pdf', content });
    await this.store.dispatch(
      attachFiles(buildRecord('requirement'), await pickers.pickDocuments()),
    );
  }
}
