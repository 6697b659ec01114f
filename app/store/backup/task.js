/**
 * @typedef {object} Progress
 * @property {'syncing' | 'encrypting' | 'checking' | 'uploading' | 'replacing'} stage
 * @property {number} [doneCount]
 * @property {number} [totalCount]
 *
 * @typedef {{ signal?: AbortSignal, onProgress?: (progress: Progress) => void }} Task
 */

import { addListener } from '@reduxjs/toolkit';

import { accountClosed } from '../actions';

/** Returns task with a signal that also aborts when the account closes, so it cannot reach the next. */
export function bindTaskToAccount(task) {
  return (dispatch) => {
    const controller = new AbortController();
    task.signal?.addEventListener('abort', () => controller.abort());
    dispatch(
      addListener({
        actionCreator: accountClosed,
        effect(action, { unsubscribe }) {
          unsubscribe();
          controller.abort();
        },
      }),
    );
    return { ...task, signal: controller.signal };
  };
}

/** Reports the stage, and returns the task with that stage added to each of its progress reports. */
export function startStage({ signal, onProgress }, stage) {
  onProgress?.({ stage });
  return { signal, onProgress: (counts) => onProgress?.({ stage, ...counts }) };
}
