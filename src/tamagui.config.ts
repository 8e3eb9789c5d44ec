import { createFont, createTamagui, isWeb } from '@tamagui/core';
import { shorthands } from '@tamagui/shorthands/v4';

export const PAGE_WIDTH = 800;
export const PAGE_GUTTER = 16;
export const TOUCH_SIZE = 44;

/** Grounds of drawn covers, each with the tint of its shapes. White text reaches 4.5:1 on all of them. */
export const COVER_COLORS = [
  ['#B3255A', '#FF9DBB'],
  ['#4338A8', '#B4ACFF'],
  ['#0B6478', '#7FDCEB'],
  ['#A8401A', '#FFB583'],
  ['#23624A', '#94E0B4'],
  ['#742C94', '#E2A6FA'],
  ['#1F4F9E', '#97C2FF'],
  ['#2B2D42', '#FB7299'],
] as const;

const grey = (lightness: number): string => `hsla(0, 0%, ${lightness}%, 1)`;
const shared = { pink: '#FB7299', scrim: 'rgba(0,0,0,0.66)', onScrim: '#FFFFFF' };

const themes = {
  light: {
    ...shared,
    background: grey(97),
    sheet: grey(97),
    card: grey(100),
    glass: 'rgba(255,255,255,0.82)',
    inset: grey(93),
    line: grey(85),
    color: grey(2),
    muted: grey(30),
    shadowColor: 'rgba(0,0,0,0.1)',
    accent: '#C2255C',
    onAccent: '#FFFFFF',
    accentSoft: '#FFECF2',
    warning: '#7A4A00',
    warningSoft: '#FFF3D6',
  },
  dark: {
    ...shared,
    background: grey(4),
    sheet: grey(8),
    card: grey(12),
    glass: 'rgba(32,32,32,0.86)',
    inset: grey(20),
    line: grey(20),
    color: grey(100),
    muted: grey(67),
    shadowColor: 'rgba(0,0,0,0.4)',
    accent: '#FF8FB0',
    onAccent: '#2A0713',
    accentSoft: '#381722',
    warning: '#FFCF70',
    warningSoft: '#33270D',
  },
};

export type ColorName = keyof typeof themes.light;

const body = createFont({
  family: isWeb
    ? '-apple-system, system-ui, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
    : 'System',
  size: { true: 14 },
});

// Tamagui's ready-made config builds hundreds of themes at each launch, and the app would use none of them.
const config = createTamagui({
  themes,
  shorthands,
  fonts: { body },
  settings: {
    defaultFont: 'body',
    allowedStyleValues: 'somewhat-strict-web',
    onlyAllowShorthands: true,
    addThemeClassName: 'html',
    // The fan can choose a theme against the system's, so colours must not follow the system by themselves.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
    disableSSR: true,
    // Lay out as React Native does, so that the web build shows what a phone would.
    defaultPosition: 'relative',
    styleCompat: 'react-native',
  },
});

type FanConfig = typeof config;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TamaguiCustomConfig extends FanConfig {}
}

export default config;
