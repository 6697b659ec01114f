import { useSelector } from 'react-redux';

import { useAutoClose } from './useAutoClose';
import { selectRecord } from '../store/records/selectors';

/** Reads the record that a form edits, and closes its screen on deletion. id is optional. */
export function useEditedRecord(type, id) {
  const record = useSelector((state) => selectRecord(state, type, id));
  const isDeleted = Boolean(id) && !record;

  useAutoClose(isDeleted);
  return { record, isDeleted };
}
