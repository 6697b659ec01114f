import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectRecord } from '../store/records/selectors';

/** Reads the record that a form edits, and closes its screen on deletion. id is optional. */
export function useEditedRecord(type, id) {
  const navigation = useNavigation();
  const record = useSelector((state) => selectRecord(state, type, id));
  const isDeleted = Boolean(id) && !record;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  return { record, isDeleted };
}
