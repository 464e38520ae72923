import type { TextStyle } from 'react-native';

export const colors = {
  page: '#2b0540',
  card: '#3a0a57',
  cardEdge: '#4d1670',
  raised: '#5a257a',
  bar: '#4b1d6b',
  barActive: '#f4b400',
  accent: '#da9306',
  onAccent: '#2b0540',
  text: '#ffffff',
  quiet: '#dddddd',
  danger: '#f87171',
  outline: '#8c7a9e',
  lightPage: '#f8f5fb',
  white: '#ffffff',
  ink: '#111827',
  reminder: '#fff7e6',
  onReminder: '#8a5b00',
  live: '#b91c1c',
  good: '#d1fae5',
  onGood: '#065f46',
  muted: '#e5e1ea',
  onMuted: '#374151',
  ball: '#111111',
  scrim: 'rgba(12, 0, 20, 0.7)',
  clear: 'transparent',
} as const;

/** The colours that a shared part takes from whatever it stands on. */
export interface Palette {
  page: string;
  card: string;
  edge: string;
  raised: string;
  text: string;
  quiet: string;
  accent: string;
  danger: string;
}

const light: Palette = {
  page: colors.lightPage,
  card: colors.white,
  edge: '#ddd3e8',
  raised: '#ebe3f3',
  text: colors.ink,
  quiet: '#554b63',
  accent: colors.bar,
  danger: colors.live,
};

export const palettes = {
  dark: {
    page: colors.page,
    card: colors.card,
    edge: colors.cardEdge,
    raised: colors.raised,
    text: colors.text,
    quiet: colors.quiet,
    accent: colors.accent,
    danger: colors.danger,
  },
  light,
  cream: { ...light, text: colors.onReminder, quiet: colors.onReminder, accent: colors.onReminder },
} satisfies Record<string, Palette>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, hero: 18, pill: 20, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Keeps a phone's layout readable in a wide browser window. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const HEADER_HEIGHT = 56;

export const fonts = {
  mono: 'IBMPlexMono_600SemiBold',
  /** What text gets by default in a browser, for the browser's own controls. */
  browser: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
} as const;

export const typography = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  mono: { fontSize: 15, fontFamily: fonts.mono },
} as const satisfies Record<string, TextStyle>;
