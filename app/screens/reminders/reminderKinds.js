import { CalendarCheck } from '@tamagui/lucide-icons/icons/CalendarCheck';
import { CalendarClock } from '@tamagui/lucide-icons/icons/CalendarClock';
import { ClockAlert } from '@tamagui/lucide-icons/icons/ClockAlert';
import { Flag } from '@tamagui/lucide-icons/icons/Flag';
import { Plane } from '@tamagui/lucide-icons/icons/Plane';
import { Users } from '@tamagui/lucide-icons/icons/Users';

/** How each kind of reminder is shown, in the order of its switch in Settings. */
export const REMINDER_KINDS = {
  expiry: {
    icon: CalendarClock,
    tone: 'warning',
    label: 'Visa expiry',
    hint: 'Before your visa ends',
  },
  deadline: {
    icon: ClockAlert,
    tone: 'danger',
    label: 'Last day to apply',
    hint: 'Before it, and on the day',
  },
  eligibility: {
    icon: CalendarCheck,
    tone: 'primary',
    label: 'First day to apply',
    hint: 'On the day applications open',
  },
  step_due: {
    icon: Flag,
    tone: 'primary',
    label: 'Roadmap steps',
    hint: 'On the day a step is due',
  },
  absence: {
    icon: Plane,
    tone: 'warning',
    label: 'Days outside the UK',
    hint: 'Close to a limit, or over it',
  },
  dependant_expiry: {
    icon: Users,
    tone: 'info',
    label: 'Family visas and passports',
    hint: 'Before they expire',
  },
};
