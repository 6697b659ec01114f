import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { showInvalidFormToast } from '../../../components/forms/showInvalidFormToast';
import {
  findOpenTripError,
  findTripError,
  formatTripDates,
  isTripOverlapping,
  OVERLAP_MESSAGE,
} from '../../../domain/absences/trips';
import { selectTravellers } from '../../../store/absences/selectors';
import { selectToday } from '../../../store/device/slice';
import { saveRecords } from '../../../store/records/thunks';

/**
 * @returns draft is the trip as far as it is entered, or null without an exit date. Until
 *   hasReturn, it returns on its exit date. dateError is a { title, text } if it cannot be saved.
 */
export function useTripForm(trip) {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const form = useForm({
    defaultValues: {
      ...trip,
      personIds: [trip.personId],
      isStillAbroad: Boolean(trip.id) && !trip.returnDate,
    },
  });
  const { control, formState, handleSubmit, setError } = form;
  const [exitDate, returnDate, isStillAbroad, personIds] = useWatch({
    control,
    name: ['exitDate', 'returnDate', 'isStillAbroad', 'personIds'],
  });
  const travellers = useSelector(selectTravellers).filter(({ id }) => personIds.includes(id));
  // Once saved, a new trip would overlap its own record while the screen closes.
  const { isSubmitSuccessful } = formState;
  const draft = useMemo(() => {
    if (!exitDate || isSubmitSuccessful) return null;
    return { id: trip.id, exitDate, returnDate: isStillAbroad ? null : (returnDate ?? exitDate) };
  }, [trip.id, exitDate, returnDate, isStillAbroad, isSubmitSuccessful]);
  const dateError = draft && findDateError(draft, travellers, today);

  const submitForm = handleSubmit(({ country, reason, permittedReason }) => {
    if (dateError) return setError('root', { message: dateError.title });
    const fields = { ...trip, ...draft, country, reason: reason.trim(), permittedReason };
    dispatch(saveRecords(travellers.map(({ id }) => ({ ...fields, personId: id }))));
  }, showInvalidFormToast);

  const hasReturn = isStillAbroad || Boolean(returnDate);
  return { form, travellers, draft, hasReturn, dateError, submitForm };
}

function findDateError(draft, travellers, today) {
  const title = findTripError(draft) ?? findOpenTripError(draft, today);
  if (title) return { title };

  const overlapLines = travellers.flatMap(({ name, trips }) => {
    const trip = trips.find((other) => other.id !== draft.id && isTripOverlapping(draft, other));
    if (!trip) return [];
    const description = [trip.country, formatTripDates(trip)].filter(Boolean).join(', ');
    return travellers.length > 1 ? `${name}: ${description}` : description;
  });
  return overlapLines.length > 0 ? { title: OVERLAP_MESSAGE, text: overlapLines.join('\n') } : null;
}
