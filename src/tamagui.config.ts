import { defaultConfig } from '@tamagui/config/v5';
import { createTamagui } from 'tamagui';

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

const { light, dark } = defaultConfig.themes;
const shared = { pink: '#FB7299', scrim: 'rgba(0,0,0,0.66)', onScrim: '#FFFFFF' };

const themes = {
  light: {
    ...shared,
    background: light.color2,
    card: light.color1,
    glass: 'rgba(255,255,255,0.82)',
    inset: light.color3,
    line: light.color4,
    color: light.color12,
    muted: light.color9,
    shadowColor: 'rgba(0,0,0,0.1)',
    accent: '#C2255C',
    onAccent: '#FFFFFF',
    accentSoft: '#FFECF2',
    warning: '#7A4A00',
    warningSoft: '#FFF3D6',
  },
  dark: {
    ...shared,
    background: dark.color1,
    card: dark.color3,
    glass: 'rgba(32,32,32,0.86)',
    inset: dark.color5,
    line: dark.color5,
    color: dark.color12,
    muted: dark.color10,
    shadowColor: 'rgba(0,0,0,0.4)',
    accent: '#FF8FB0',
    onAccent: '#2A0713',
    accentSoft: '#381722',
    warning: '#FFCF70',
    warningSoft: '#33270D',
  },
};

export type ColorName = keyof typeof themes.light;

const config = createTamagui({
  ...defaultConfig,
  themes,
  // The fan can choose a theme against the system's, so colours must not follow the system by themselves.
  settings: {
    ...defaultConfig.settings,
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
    disableSSR: true,
    // Lay out as React Native does, so that the web build shows what a phone would.
    defaultPosition: 'relative',
    styleCompat: 'react-native',
  },
});

type FanConfig = typeof config;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface TamaguiCustomConfig extends FanConfig {}
}

export default config;
