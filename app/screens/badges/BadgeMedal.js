import { FileCheck } from '@tamagui/lucide-icons/icons/FileCheck';
import { Footprints } from '@tamagui/lucide-icons/icons/Footprints';
import { Trophy } from '@tamagui/lucide-icons/icons/Trophy';
import { Circle } from 'tamagui';

const BADGE_ICONS = { first_doc: FileCheck, step_complete: Footprints, ready_100: Trophy };

export function BadgeMedal({ kind, isEarned }) {
  const Icon = BADGE_ICONS[kind];
  return (
    <Circle
      aria-hidden
      size="$touch"
      borderWidth={2}
      borderColor={isEarned ? '$accent' : '$sunken'}
      backgroundColor={isEarned ? '$primarySoft' : '$sunken'}
    >
      <Icon size={22} color={isEarned ? '$primary' : '$muted'} />
    </Circle>
  );
}
