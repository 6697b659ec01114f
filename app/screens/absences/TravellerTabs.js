import { useSelector } from 'react-redux';

import { SegmentedControl } from '../../components/SegmentedControl';
import { selectTravellers } from '../../store/absences/selectors';

/** Picks one person by id. Renders nothing for a user without dependants. */
export function TravellerTabs({ value, onChange }) {
  const travellers = useSelector(selectTravellers);
  if (travellers.length < 2) return null;
  const options = travellers.map(({ id, name }) => ({ value: id, label: name }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
