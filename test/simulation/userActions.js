import { LABEL_FIELDS } from './EditLog';
import { addDays } from '../../app/domain/dates';
import { SELF_ID } from '../../app/domain/ids';
import { mutationDiscarded, selectHeldMutations } from '../../app/store/records/queueSlice';
import { selectRecord, selectRecords } from '../../app/store/records/selectors';
import { saveRecord, saveRecords, toTombstone } from '../../app/store/records/thunks';
import { selectApplication, selectIsAccountLoaded } from '../../app/store/route/selectors';
import { buildAbsence, buildApplication, buildDependant } from '../builders';

/** Edits go to the first few records of a type, so that devices often choose the same one. */
const CONTENDED_RECORD_COUNT = 4;

/** Sets up the route, or else creates, edits or deletes one to three records in one action. */
export function editRecords({ device, random, editLog }) {
  const { state, store } = device;
  if (!selectIsAccountLoaded(state)) return;
  if (!selectApplication(state)) return store.dispatch(saveRecord(buildApplication()));

  const drafts = Array.from({ length: random.pickItem([1, 1, 1, 2, 3]) }, () =>
    createChange(state, random),
  );
  const changes = [...new Map(drafts.map((draft) => [draft.id, draft])).values()].map((change) =>
    editLog.labelChange(change, selectRecord(state, change.type, change.id)),
  );
  store.dispatch(saveRecords(changes));
}

/** Discards the mutations whose trip overlaps another, or belongs to a deleted dependant. */
export function discardRefusedTrips({ device, editLog }) {
  for (const { id, changes, errorCode } of selectHeldMutations(device.state)) {
    const trips = changes.filter(({ type, deleted }) => type === 'absence' && !deleted);
    const hasOrphan = trips.some(
      ({ personId }) => personId !== SELF_ID && !selectRecord(device.state, 'dependant', personId),
    );
    if (errorCode !== 'absence_overlap' && !hasOrphan) continue;
    editLog.waiveRecords(changes);
    device.store.dispatch(mutationDiscarded(id));
  }
}

function createChange(state, random) {
  const type = random.pickItem(Object.keys(LABEL_FIELDS));
  const getSortKey = (record) => (type === 'requirement' ? record.id : record[LABEL_FIELDS[type]]);
  const record = random.pickItem(
    selectRecords(state, type)
      .toSorted((left, right) => getSortKey(left).localeCompare(getSortKey(right)))
      .slice(0, CONTENDED_RECORD_COUNT),
  );
  const operation = random.pickWeightedKey({ create: 3, update: 6, delete: 1 });

  if (record && type === 'requirement') return { ...record, done: !record.done };
  if (record && operation === 'delete') return toTombstone(record);
  const editedRecord = operation === 'update' ? record : null;
  if (type !== 'absence') return editedRecord ?? buildDependant();

  const personId = random.pickItem([
    SELF_ID,
    ...selectRecords(state, 'dependant').map(({ id }) => id),
  ]);
  const exitDate = addDays('2025-01-01', random.nextInteger(100));
  return {
    ...(editedRecord ?? buildAbsence({ personId })),
    exitDate,
    returnDate: addDays(exitDate, 10),
  };
}
