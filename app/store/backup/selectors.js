import { createSelector } from '@reduxjs/toolkit';

import { COMPARED_TYPES } from '../../domain/backup';
import { selectAttachments } from '../attachments/selectors';
import { selectConfirmedTables } from '../records/recordsSlice';
import { selectRecords, STABLE_ARRAY } from '../records/selectors';

/** Returns the records of every type as the server holds them, so it will accept them again. */
export function selectConfirmedRecords(state) {
  return Object.values(selectConfirmedTables(state))
    .flatMap((table) => Object.values(table))
    .filter((record) => !record.deleted);
}

/** Returns the records that a restore's preview counts, with unsent changes and queued files. */
export const selectVisibleRecords = createSelector(
  COMPARED_TYPES.map((type) =>
    type === 'attachment' ? selectAttachments : (state) => selectRecords(state, type),
  ),
  (...recordLists) => recordLists.flat(),
  STABLE_ARRAY,
);
