import { getRecordKey } from '../../app/services/sync/timestamps';

/** The text field in which each edit writes its unique label. */
export const LABEL_FIELDS = { absence: 'reason', dependant: 'name', requirement: 'notes' };

const getStoredLabel = (record) => record?.[LABEL_FIELDS[record.type]];

/** Remembers what the users did, and judges the server's final state against it. */
export class EditLog {
  #edits = new Map();

  /** Returns change with a new label. baseRecord is the version that its author saw, if any. */
  labelChange(change, baseRecord) {
    const label = `edit ${this.#edits.size}`;
    const baseLabel = getStoredLabel(baseRecord);
    const ancestorLabels = [baseLabel, ...(this.#edits.get(baseLabel)?.ancestorLabels ?? [])];
    this.#edits.set(label, { label, change, ancestorLabels, isRequired: true });
    return { ...change, label, ...(!change.deleted && { [LABEL_FIELDS[change.type]]: label }) };
  }

  /** Notes each change's updatedAt, which a clock correction can alter until it is sent. */
  observeChanges(changes) {
    for (const change of changes.filter(({ label }) => label)) {
      this.#edits.get(change.label).change = change;
    }
  }

  /** Accepts the loss of changes that the app had warned it could not save. */
  waiveChanges(changes) {
    for (const { label } of changes.filter((change) => change.label)) {
      this.#edits.get(label).isRequired = false;
    }
  }

  /** Accepts the loss of every edit so far of the records that a user chose to discard. */
  waiveRecords(changes) {
    const keys = changes.map(getRecordKey);
    for (const edit of this.#edits.values()) {
      if (keys.includes(getRecordKey(edit.change))) edit.isRequired = false;
    }
  }

  /** Returns the edits that neither are on the server nor lost to a later write. */
  findLostEdits(serverVersions) {
    const versionsByKey = new Map(
      serverVersions.map((version) => [getRecordKey(version), version]),
    );
    return [...this.#edits.values()]
      .map((edit) => ({ ...edit, winner: versionsByKey.get(getRecordKey(edit.change)) }))
      .filter((edit) => edit.isRequired && !this.#isValidOutcome(edit));
  }

  #isValidOutcome({ change, ancestorLabels, winner }) {
    if (!winner) return false;
    if (winner.deleted && this.#hasDeletion(change.personId)) return true;
    if (Date.parse(winner.updatedAt) < Date.parse(change.updatedAt)) return false;
    if (winner.deleted) return this.#hasDeletion(winner.id);
    // Whatever the clocks say, a version that the author had already seen is not later.
    const winningLabel = getStoredLabel(winner);
    return this.#edits.has(winningLabel) && !ancestorLabels.includes(winningLabel);
  }

  #hasDeletion(id) {
    return [...this.#edits.values()].some(({ change }) => change.id === id && change.deleted);
  }
}
