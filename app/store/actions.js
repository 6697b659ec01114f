/** Actions that several slices handle. */

import { createAction } from '@reduxjs/toolkit';

/** An account's cache was read. The payload has the shape that selectPersistedTables returns. */
export const accountOpened = createAction('account/opened');

/** Resets every slice that holds the account's data. The payload is an error code, if any. */
export const accountClosed = createAction('account/closed');

/**
 * A page of GET /sync arrived: { changes, cursor, revisionId, hasMore, profile, clockOffsetMs }.
 * With isSnapshot, changes replaces all confirmed records.
 */
export const pageReceived = createAction('sync/pageReceived');
