import { styled } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';

export const Panel = styled(YStack, { bg: '$card', rounded: 16, boxShadow: '0 1px 4px $shadowColor' });
