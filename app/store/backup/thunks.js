/**
 * @typedef {object} Progress
 * @property {'syncing' | 'encrypting' | 'checking' | 'uploading' | 'replacing'} stage
 * @property {number} [doneCount]
 * @property {number} [totalCount]
 *
 * @typedef {{ signal?: AbortSignal, onProgress?: (progress: Progress) => void }} Task
 */

import { selectConfirmedRecords } from './selectors';
import { backupExported } from './slice';
import { syncAccount } from './syncAccount';
import { replaceRecords } from '../../services/api/restore';
import { readBackup } from '../../services/backup/backupFile';
import { createBackupFile } from '../../services/backup/createBackupFile';
import { uploadBackupFiles } from '../../services/backup/uploadBackupFiles';
import { selectToday } from '../device/slice';
import { selectRecords } from '../records/selectors';
import { selectProfile } from '../session/slice';

/**
 * Resolves to the result of createBackupFile.
 *
 * @param {Task} task
 */
export function createBackup(password, task = {}) {
  return async (dispatch, getState, services) => {
    await dispatch(syncAccount(startStage(task, 'syncing').signal));

    const { id: accountId, email } = selectProfile(getState());
    const createdAt = new Date(services.adapters.clock.getNow()).toISOString();
    const manifest = { createdAt, email, records: selectConfirmedRecords(getState()) };
    return createBackupFile(services, {
      accountId,
      manifest,
      password,
      ...startStage(task, 'encrypting'),
    });
  };
}

export function shareBackup(file) {
  return async (dispatch, getState, { adapters }) => {
    await adapters.share.shareFile(file);
    dispatch(backupExported(selectToday(getState())));
  };
}

/** Resolves to false if the user chooses no directory. */
export function saveBackup(file) {
  return async (dispatch, getState, { adapters }) => {
    const isSaved = await adapters.fileSaver.saveFile(file);
    if (isSaved) dispatch(backupExported(selectToday(getState())));
    return isSaved;
  };
}

/**
 * Authenticates the whole file without a request, and resolves to its manifest.
 *
 * @param {Task} task
 */
export function inspectBackup({ uri, password }, task = {}) {
  return (dispatch, getState, { adapters }) =>
    readBackup(adapters, { uri, password, ...startStage(task, 'checking') });
}

/**
 * Replaces the account's data. No data changes before the stage 'replacing', which ignores
 * task.signal. isSynced is false if the restored records have yet to reach this phone.
 *
 * @param {Task} task
 * @returns {Promise<{ isSynced: boolean }>}
 */
export function restoreBackup({ uri, password }, task = {}) {
  return async (dispatch, getState, services) => {
    // A change or file that was still queued would be added to the restored data.
    await dispatch(syncAccount(startStage(task, 'syncing').signal));

    const storedKeys = new Set(
      selectRecords(getState(), 'attachment').map(({ storageKey }) => storageKey),
    );
    const records = await uploadBackupFiles(services, {
      uri,
      password,
      storedKeys,
      ...startStage(task, 'uploading'),
    });

    startStage(task, 'replacing');
    await replaceRecords(services.api, records);
    const [sync] = await Promise.allSettled([dispatch(syncAccount())]);
    return { isSynced: sync.status === 'fulfilled' };
  };
}

/** Reports the stage, and returns the task with that stage added to each of its progress reports. */
function startStage({ signal, onProgress }, stage) {
  onProgress?.({ stage });
  return { signal, onProgress: (counts) => onProgress?.({ stage, ...counts }) };
}
