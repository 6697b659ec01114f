import { createSelector } from '@reduxjs/toolkit';

import { selectRecords } from '../records/selectors';

/** Most recently changed first. */
export const selectCvDocs = createSelector([(state) => selectRecords(state, 'cv_doc')], (cvDocs) =>
  [...cvDocs].sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt)),
);
