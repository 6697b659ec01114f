/** The edit time of generated changes, which makes them lose to any edit by the user. */
export const GENERATED_TIME_MS = 0;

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

/** Stamps again, with a corrected clock, every unsent change that is ahead of the server's time. */
export function restampQueue({ queue, confirmedTables, nowMs, clockOffsetMs }) {
  const serverNowMs = nowMs + clockOffsetMs;
  const latestVersions = new Map();

  function restampChange(change, { editedAtMs, status }) {
    const previousVersion =
      latestVersions.get(getRecordKey(change)) ?? confirmedTables[change.type]?.[change.id];
    const editTimeMs =
      editedAtMs === null ? GENERATED_TIME_MS : Math.min(editedAtMs + clockOffsetMs, serverNowMs);
    const isAhead = status !== 'sent' && Date.parse(change.updatedAt) > serverNowMs;
    const version = isAhead ? stampChange(change, previousVersion, editTimeMs) : change;
    // A correction never moves a change forward, which would revive one that has already lost.
    const corrected = isLaterVersion(version, change) ? change : version;

    if (isLaterVersion(corrected, previousVersion)) {
      latestVersions.set(getRecordKey(change), corrected);
    }
    return corrected;
  }

  return queue.map((mutation) => ({
    ...mutation,
    changes: mutation.changes.map((change) => restampChange(change, mutation)),
  }));
}
