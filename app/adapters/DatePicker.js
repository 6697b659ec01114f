import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { MAX_DATE, MIN_DATE } from '../domain/dates';

// The pickers work in local time. Noon exists on every day, whatever the clock changes.
const toLocalNoon = (date) => parseISO(`${date}T12:00`);
const toCalendarDate = (localTime) => formatISO(localTime, { representation: 'date' });

const OPTIONS = {
  mode: 'date',
  minimumDate: toLocalNoon(MIN_DATE),
  maximumDate: toLocalNoon(MAX_DATE),
};

function AndroidDatePicker({ initialDate, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...OPTIONS,
      value: toLocalNoon(initialDate),
      onValueChange: (event, localTime) => onConfirm(toCalendarDate(localTime)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(OPTIONS.mode);
  }, []);
  return null;
}

function IosDatePicker({ title, initialDate, onConfirm, onCancel }) {
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={() => onConfirm(date)} />}
      onClose={onCancel}
    >
      <DateTimePicker
        {...OPTIONS}
        display="spinner"
        locale="en-GB"
        style={{ alignSelf: 'center' }}
        value={toLocalNoon(date)}
        onValueChange={(event, localTime) => setDate(toCalendarDate(localTime))}
      />
    </BottomSheet>
  );
}

/** The platform's picker, shown while it is mounted. onConfirm receives a YYYY-MM-DD date. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
