import { Check } from '@tamagui/lucide-icons/icons/Check';
import { CircleHelp } from '@tamagui/lucide-icons/icons/CircleHelp';
import { OctagonAlert } from '@tamagui/lucide-icons/icons/OctagonAlert';
import { TriangleAlert } from '@tamagui/lucide-icons/icons/TriangleAlert';

import { Chip } from './Chip';

const CHIPS = {
  ok: { label: 'OK', icon: Check, tone: 'primary' },
  warning: { label: 'Warning', icon: TriangleAlert, tone: 'warning' },
  over: { label: 'Over', icon: OctagonAlert, tone: 'danger' },
  unchecked: { label: 'Not checked', icon: CircleHelp, tone: 'neutral' },
};

export function AbsenceStatusChip({ status, ...props }) {
  return <Chip {...CHIPS[status]} {...props} />;
}
