import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { showToast } from '../../../components/Toasts';
import { toggleItem } from '../../../domain/collections';
import { formatCount } from '../../../domain/format';
import { parseTrips } from '../../../domain/tripImport/parseTrips';
import { reviewImport } from '../../../domain/tripImport/reviewImport';
import { selectToday } from '../../../store/device/slice';
import { selectRecords } from '../../../store/records/selectors';
import { saveRecords } from '../../../store/records/thunks';

/** Returns the reviewed rows of sheet after the user's edits, and the actions that edit and save them. */
export function useImportRows({ control, setValue, handleSubmit }, sheet) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const absences = useSelector((state) => selectRecords(state, 'absence'));
  const { personId, dateOrder, correctedRows, excludedRowNumbers } = useWatch({ control });
  const setField = (name, value) => setValue(name, value, { shouldDirty: true });

  const result = useMemo(
    () => (dateOrder ? parseTrips(sheet.text, { dateOrder }) : sheet.result),
    [sheet, dateOrder],
  );
  // A correction replaces every earlier version of its row.
  const rowsByNumber = new Map(
    [...result.trips, ...result.errors, ...correctedRows].map((row) => [row.rowNumber, row]),
  );
  const rows = reviewImport({
    rows: [...rowsByNumber.values()],
    loggedTrips: absences.filter((absence) => absence.personId === personId),
    excludedRowNumbers,
    today,
  });

  function toggleRow({ rowNumber }) {
    setField('excludedRowNumbers', toggleItem(excludedRowNumbers, rowNumber));
  }

  const saveRows = handleSubmit(() => {
    const records = rows
      .filter(({ status }) => status === 'ready')
      .map(({ rowNumber, status, ...trip }) => ({ ...trip, type: 'absence', personId }));
    dispatch(saveRecords(records));
    showToast(`${formatCount(records.length, 'trip')} added`);
  });

  return {
    rows,
    dateOrder: result.dateOrder,
    setDateOrder: (order) => setField('dateOrder', order),
    correctRow: (row) => setField('correctedRows', [...correctedRows, row]),
    toggleRow,
    saveRows,
  };
}
