import { getRecordKey, isLaterVersion } from './timestamps';

/**
 * Returns the confirmed records and tombstones that a database restored from a backup no longer
 * has, in an order in which the server accepts them one by one.
 */
export function findLostChanges(confirmedTables, serverChanges) {
  const serverVersions = new Map(serverChanges.map((change) => [getRecordKey(change), change]));
  const lostChanges = Object.values(confirmedTables)
    .flatMap((table) => Object.values(table))
    .filter((change) => isLaterVersion(change, serverVersions.get(getRecordKey(change))))
    .sort((left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt));
  return [
    ...lostChanges.filter((change) => change.deleted),
    ...sortParentsFirst(lostChanges.filter((change) => !change.deleted)),
  ];
}

/** A record's parents are the records whose ids its fields hold. */
function sortParentsFirst(records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const visitedRecords = new Set();

  function listWithAncestors(record) {
    if (!record || visitedRecords.has(record)) return [];
    visitedRecords.add(record);
    const parents = Object.values(record).map((value) => recordsById.get(value));
    return [...parents.flatMap(listWithAncestors), record];
  }

  return records.flatMap(listWithAncestors);
}
