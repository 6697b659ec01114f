import { AppError } from '../AppError';

// The server writes up to 50,000 records before it answers.
const RESTORE_TIMEOUT_MS = 180_000;

/** Replaces all of the account's records. It takes no signal, because a commit cannot be cancelled. */
export async function replaceRecords(api, records) {
  try {
    await api.sendRequest({
      method: 'POST',
      url: '/restore',
      data: { records },
      timeout: RESTORE_TIMEOUT_MS,
    });
  } catch (cause) {
    if (cause.isRefusal) throw cause;
    throw new AppError('restore_unconfirmed', 'POST /restore may or may not have committed', {
      cause,
    });
  }
}
