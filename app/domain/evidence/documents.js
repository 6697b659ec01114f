import { groupBy } from '../collections';
import { SELF_ID } from '../ids';
import { toSearchKey } from '../searchKeys';

/**
 * An attachment and its position in the roadmap. step and requirement are null if the requirement
 * was deleted.
 *
 * @typedef {{ attachment: object, step: ?object, requirement: ?object, personName: ?string }} Document
 */

/** Returns the name of the dependant whom a requirement is for, or null if it is the user's own. */
export function findPersonName({ personId }, dependants) {
  if (personId === SELF_ID) return null;
  return dependants.find(({ id }) => id === personId)?.name ?? 'a removed family member';
}

export function formatRequirementLabel({ title }, personName) {
  return personName ? `${title} for ${personName}` : title;
}

/** Returns { step, requirement, personName } for every requirement of steps. */
export function listChecklistItems(steps, dependants) {
  return steps.flatMap((step) =>
    step.requirements.map((requirement) => ({
      step,
      requirement,
      personName: findPersonName(requirement, dependants),
    })),
  );
}

/** @returns {Document[]} Those without a requirement, then the rest in checklistItems' order. */
export function listDocuments(attachments, checklistItems) {
  const attachmentsByRequirementId = groupBy(attachments, ({ requirementId }) => requirementId);
  const assignedDocuments = checklistItems.flatMap((item) =>
    (attachmentsByRequirementId.get(item.requirement.id) ?? []).map((attachment) => ({
      ...item,
      attachment,
    })),
  );
  const assignedAttachments = new Set(assignedDocuments.map(({ attachment }) => attachment));
  const unassignedDocuments = attachments
    .filter((attachment) => !assignedAttachments.has(attachment))
    .map((attachment) => ({ attachment, step: null, requirement: null, personName: null }));
  return [...unassignedDocuments, ...assignedDocuments];
}

/** Keeps the documents whose name, requirement, notes, person or step hold every word of query. */
export function searchDocuments(documents, query) {
  const words = toSearchKey(query).split(/\s+/);
  return documents.filter(({ attachment, step, requirement, personName }) => {
    const fields = [
      attachment.fileName,
      requirement?.title,
      requirement?.notes,
      personName,
      step?.title,
    ];
    const text = toSearchKey(fields.join(' '));
    return words.every((word) => text.includes(word));
  });
}
