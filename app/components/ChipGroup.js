import { styled, XStack } from 'tamagui';

export const ChipGroup = styled(XStack, { flexWrap: 'wrap', gap: 6 });
