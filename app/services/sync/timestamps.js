/** The edit time of generated changes, which makes them lose to any edit by the user. */
export const GENERATED_TIME_MS = 0;
/** The server refuses an updatedAt that is further ahead, with the code clock_skew. */
const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export function getRecordKey({ type, id }) {
  return `${type}/${id}`;
}

/** The server's rule: of two versions with equal updatedAt, the one that it stored first stays. */
export function isLaterVersion(change, storedVersion) {
  return !storedVersion || Date.parse(change.updatedAt) > Date.parse(storedVersion.updatedAt);
}

/** Sets updatedAt to editTimeMs, or to just after previousVersion if that is later. */
export function stampChange(change, previousVersion, editTimeMs) {
  const earliestMs = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return { ...change, updatedAt: new Date(Math.max(editTimeMs, earliestMs)).toISOString() };
}

/**
 * Stamps again, with a corrected clock, every queued change that is too far ahead for the server.
 * Any other change keeps its updatedAt, because the server or another device may hold a copy of it.
 */
export function restampQueue({ queue, confirmedTables, nowMs, clockOffsetMs }) {
  const serverNowMs = nowMs + clockOffsetMs;
  const isAcceptable = (updatedAt) => Date.parse(updatedAt) <= serverNowMs + MAX_CLOCK_SKEW_MS;
  const latestVersions = new Map();

  function getEditTimeMs({ editedAtMs, baseTimes }, key) {
    const editTimeMs =
      editedAtMs === null ? GENERATED_TIME_MS : Math.min(editedAtMs + clockOffsetMs, serverNowMs);
    // The version that the author saw may have left the queue without being confirmed.
    const baseTime = baseTimes?.[key];
    return baseTime && isAcceptable(baseTime)
      ? Math.max(editTimeMs, Date.parse(baseTime) + 1)
      : editTimeMs;
  }

  function restampChange(change, mutation) {
    const key = getRecordKey(change);
    const previousVersion = latestVersions.get(key) ?? confirmedTables[change.type]?.[change.id];
    const version = isAcceptable(change.updatedAt)
      ? change
      : stampChange(change, previousVersion, getEditTimeMs(mutation, key));
    if (isLaterVersion(version, previousVersion)) latestVersions.set(key, version);
    return version;
  }

  return queue.map((mutation) => ({
    ...mutation,
    changes: mutation.changes.map((change) => restampChange(change, mutation)),
  }));
}
