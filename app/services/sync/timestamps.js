/** The edit time of generated changes, which makes them lose to any edit by the user. */
export const GENERATED_TIME_MS = 0;

/** Sets updatedAt to editTimeMs, or to just after previousVersion if that is later. */
export function stampChange(change, previousVersion, editTimeMs) {
  const earliestMs = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return { ...change, updatedAt: new Date(Math.max(editTimeMs, earliestMs)).toISOString() };
}

/** Stamps again, with a corrected clock, every queued change that is ahead of the server's time. */
export function restampQueue({ queue, confirmedTables, nowMs, clockOffsetMs }) {
  const serverNowMs = nowMs + clockOffsetMs;
  const latestVersions = new Map();

  function restampChange(change, editedAtMs) {
    const previousVersion =
      latestVersions.get(change.id) ?? confirmedTables[change.type]?.[change.id];
    const editTimeMs =
      editedAtMs === null ? GENERATED_TIME_MS : Math.min(editedAtMs + clockOffsetMs, serverNowMs);
    const isAhead = Date.parse(change.updatedAt) > serverNowMs;
    // An edit that follows a restamped one must stay later than it.
    if (!isAhead && !latestVersions.has(change.id)) return change;

    const restamped = stampChange(change, previousVersion, editTimeMs);
    latestVersions.set(change.id, restamped);
    return restamped;
  }

  return queue.map((mutation) => ({
    ...mutation,
    changes: mutation.changes.map((change) => restampChange(change, mutation.editedAtMs)),
  }));
}
