import { createSelector } from '@reduxjs/toolkit';

import { selectUploadsById } from './slice';
import { groupBy } from '../../domain/collections';
import { formatCount } from '../../domain/format';
import { selectUnsentCount } from '../records/queueSlice';
import { selectRecords } from '../records/selectors';

const NO_ATTACHMENTS = [];

export const selectUploads = createSelector([selectUploadsById], Object.values);

/** Returns every attachment, oldest first, including those that are not uploaded yet. */
export const selectAttachments = createSelector(
  [selectUploads, (state) => selectRecords(state, 'attachment')],
  (uploads, records) => {
    const attachments = [...uploads.map(({ attachment }) => attachment), ...records];
    const attachmentsById = new Map(attachments.map((attachment) => [attachment.id, attachment]));
    return [...attachmentsById.values()].sort(
      (left, right) => Date.parse(left.uploadedAt) - Date.parse(right.uploadedAt),
    );
  },
);

export function selectAttachment(state, id) {
  return selectAttachments(state).find((attachment) => attachment.id === id);
}

const selectAttachmentsByRequirementId = createSelector([selectAttachments], (attachments) =>
  groupBy(attachments, ({ requirementId }) => requirementId),
);

export function selectRequirementAttachments(state, requirementId) {
  return selectAttachmentsByRequirementId(state).get(requirementId) ?? NO_ATTACHMENTS;
}

/** Returns the ids of the requirements that have an attachment. */
export const selectEvidencedIds = createSelector(
  [selectAttachmentsByRequirementId],
  (attachmentsByRequirementId) => new Set(attachmentsByRequirementId.keys()),
);

export function selectRefusedUpload(state) {
  return selectUploads(state).find(({ errorCode }) => errorCode);
}

/** Names what only this phone has, as in "2 changes and 1 file". Empty if the server has all. */
export function selectUnsentDescription(state) {
  const counts = { change: selectUnsentCount(state), file: selectUploads(state).length };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(' and ');
}
