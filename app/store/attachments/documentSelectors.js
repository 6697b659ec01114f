import { createSelector } from '@reduxjs/toolkit';

import { selectAttachments } from './selectors';
import { findPersonName, listChecklistItems, listDocuments } from '../../domain/evidence/documents';
import { selectRecords } from '../records/selectors';
import { selectRoadmap } from '../route/selectors';

const selectDependants = (state) => selectRecords(state, 'dependant');

export const selectChecklistItems = createSelector(
  [selectRoadmap, selectDependants],
  ({ steps, retiredSteps }, dependants) =>
    listChecklistItems([...steps, ...retiredSteps], dependants),
);

export const selectDocuments = createSelector(
  [selectAttachments, selectChecklistItems],
  listDocuments,
);

/** Counts the files whose requirement was deleted. */
export function selectUnassignedCount(state) {
  return selectDocuments(state).filter(({ requirement }) => !requirement).length;
}

export function selectDocument(state, attachmentId) {
  return selectDocuments(state).find(({ attachment }) => attachment.id === attachmentId);
}

export function selectPersonName(state, requirement) {
  return findPersonName(requirement, selectDependants(state));
}
