import { useTheme } from '@tamagui/core';
import type { ReactElement } from 'react';
import { TOUCH_SIZE } from '@/tamagui.config';
import type { DateTimeFieldProps } from './date-time-field';

/** The browser's own picker. */
export function DateTimeField({ mode, label, onChange, ...range }: DateTimeFieldProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      {...range}
      type={mode}
      aria-label={label}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: TOUCH_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: TOUCH_SIZE / 2,
        font: '600 13px system-ui, sans-serif',
        color: theme.color.val,
        background: theme.inset.val,
      }}
    />
  );
}
