import { executeSql } from './database';
import { selectIsCacheWritable } from '../../app/store/device/slice';
import { selectQueue } from '../../app/store/records/queueSlice';
import { selectSessionStatus } from '../../app/store/session/slice';
import { restoreSession, signIn } from '../../app/store/session/thunks';
import { createAdaptersFake } from '../adapters-fake';

/** A phone that runs the app's real store. Its storage and clock outlast the app's process. */
export class Device {
  clockSkewMs = 0;
  isStorageFailing = false;
  #adapters = createAdaptersFake({ clock: { getNow: () => Date.now() + this.clockSkewMs } });
  #appProcess = null;
  #durableQueue = [];

  constructor({ apiUrl, email, network, random }, createStore) {
    Object.assign(this, { apiUrl, createStore, email, network, random });
  }

  get state() {
    return this.store.getState();
  }

  get token() {
    return this.store.dispatch((dispatch, getState, { api }) => api.getToken());
  }

  startApp() {
    this.#appProcess = { isKilled: false, isSigningIn: false };
    this.store = this.createStore({
      ...this.#adapters,
      apiUrl: this.apiUrl,
      httpAdapter: this.network.createHttpAdapter(this.#appProcess),
      storage: this.#createStorage(this.#appProcess),
    });
    return this.store.dispatch(restoreSession());
  }

  /** Returns the changes that the app had warned it could not save. */
  killApp() {
    this.#appProcess.isKilled = true;
    const durableLabels = this.#durableQueue
      .flatMap(({ changes }) => changes)
      .map(({ label }) => label);
    return selectQueue(this.state)
      .flatMap(({ changes }) => changes)
      .filter(({ label }) => !durableLabels.includes(label));
  }

  /** Call it when no cache write is in progress. */
  recordDurableQueue() {
    if (selectIsCacheWritable(this.state)) this.#durableQueue = selectQueue(this.state);
  }

  /** Starts to sign in, if signed out. The network decides whether that succeeds. */
  async startSignIn() {
    const appProcess = this.#appProcess;
    if (selectSessionStatus(this.state) !== 'signed_out' || appProcess.isSigningIn) return;
    appProcess.isSigningIn = true;
    const attempt = this.store.dispatch(
      signIn({ email: this.email, code: await this.#fetchCode() }),
    );
    Promise.allSettled([attempt]).then(() => (appProcess.isSigningIn = false));
  }

  async #fetchCode() {
    executeSql('DELETE FROM rate_limits');
    await fetch(`${this.apiUrl}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: this.email }),
    });
    return (await fetch(`${this.apiUrl}/dev/codes/${this.email}`)).text();
  }

  /** A failing storage rejects half of the writes, after applying a random part of each. */
  #createStorage(appProcess) {
    const { storage } = this.#adapters;
    const injectFailure = (write) => async (items) => {
      if (appProcess.isKilled) return;
      if (!this.isStorageFailing || this.random.nextInteger(2) === 0) return write(items);
      await write(items.filter(() => this.random.nextInteger(2) === 0));
      throw new Error('storage is full');
    };
    return {
      ...storage,
      multiSet: injectFailure(storage.multiSet),
      multiRemove: injectFailure(storage.multiRemove),
    };
  }
}
