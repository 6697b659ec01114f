/** @typedef {import('./task').Task} Task */

import { selectConfirmedRecords } from './selectors';
import { backupOffered, backupSaved } from './slice';
import { syncAccount } from './syncAccount';
import { bindTaskToAccount, startStage } from './task';
import { countRemovedFiles } from '../../domain/backup';
import { replaceRecords } from '../../services/api/restore';
import { AppError } from '../../services/AppError';
import { readBackup } from '../../services/backup/backupFile';
import { createBackupFile } from '../../services/backup/createBackupFile';
import { uploadBackupFiles } from '../../services/backup/uploadBackupFiles';
import { selectAttachments } from '../attachments/selectors';
import { selectToday } from '../device/slice';
import { selectProfile } from '../session/slice';

/**
 * Resolves to the result of createBackupFile.
 *
 * @param {Task} unboundTask
 */
export function createBackup(password, unboundTask = {}) {
  return async (dispatch, getState, services) => {
    const task = dispatch(bindTaskToAccount(unboundTask));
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
    dispatch(backupOffered(selectToday(getState())));
  };
}

/** Resolves to false if the user chooses no directory. */
export function saveBackup(file) {
  return async (dispatch, getState, { adapters }) => {
    const isSaved = await adapters.fileSaver.saveFile(file);
    if (isSaved) dispatch(backupSaved(selectToday(getState())));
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
 * the signal. isSynced is false if the restored records have yet to reach this phone.
 *
 * @param {Task} unboundTask
 * @returns {Promise<{ isSynced: boolean }>}
 */
export function restoreBackup({ uri, password }, unboundTask = {}) {
  return async (dispatch, getState, services) => {
    const task = dispatch(bindTaskToAccount(unboundTask));
    const previewedFiles = selectAttachments(getState());
    // A change or file that was still queued would be added to the restored data.
    await dispatch(syncAccount(startStage(task, 'syncing').signal));
    const records = await uploadBackupFiles(services, {
      uri,
      password,
      ...startStage(task, 'uploading'),
    });

    // The user agreed to delete only the files that the preview counted.
    await dispatch(syncAccount(task.signal));
    const addedCount = countRemovedFiles(
      [...records, ...previewedFiles],
      selectAttachments(getState()),
    );
    if (addedCount > 0) {
      throw new AppError('files_added', `${addedCount} attachments were added after the preview`);
    }

    startStage(task, 'replacing');
    await replaceRecords(services.api, records);
    const [sync] = await Promise.allSettled([dispatch(syncAccount())]);
    return { isSynced: sync.status === 'fulfilled' };
  };
}
