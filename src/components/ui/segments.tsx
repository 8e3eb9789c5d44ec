import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { Tap } from './tap';
import { Txt } from './txt';

type Props<T> = {
  label: string;
  options: { value: T; label: string; hint?: string }[];
  value: T;
  onChange: (value: T) => void;
};

/** Pills, one of which is chosen. They wrap when a language needs the room. */
export function Segments<T extends string>({ label, options, value, onChange }: Props<T>): ReactElement {
  return (
    <XStack role="radiogroup" aria-label={label} flexWrap="wrap" columnGap={6}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, maxWidth: '100%', paddingVertical: 4 }}
          >
            <YStack bg={chosen ? '$accent' : '$inset'} rounded={26} px={10} py={8} items="center">
              <Txt kind="row" fontSize={13} color={chosen ? '$onAccent' : '$color'} text="center">
                {option.label}
              </Txt>
              {option.hint && (
                <Txt kind="small" color={chosen ? '$onAccent' : '$muted'} text="center">
                  {option.hint}
                </Txt>
              )}
            </YStack>
          </Tap>
        );
      })}
    </XStack>
  );
}
