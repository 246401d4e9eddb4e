/** Every stop keeps white text at a contrast of 4.5:1 or better. */
export const GRADIENTS = {
  brand: ['#516ce7', '#764ba2'],
  jobs: ['#2563eb', '#1e40af'],
  timecards: ['#7c3aed', '#6d28d9'],
  money: ['#0e7490', '#155e75'],
  settings: ['#4f46e5', '#4338ca'],
  good: ['#047857', '#065f46'],
  waiting: ['#b45309', '#92400e'],
  bad: ['#dc2626', '#b91c1c'],
} as const;
export type GradientName = keyof typeof GRADIENTS;
export type Area = Exclude<GradientName, 'good' | 'waiting' | 'bad'>;

/** Colors that are the same in both themes. Panels are tinted black: white would cost contrast. */
export const FIXED_COLORS = {
  onGradient: '#ffffff',
  gradientPanel: 'rgba(0, 0, 0, 0.18)',
  gradientCircle: 'rgba(0, 0, 0, 0.07)',
  backdrop: 'rgba(2, 6, 23, 0.65)',
};

export const LIGHT_COLORS = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  highlight: '#fffbeb',
  heading: '#1e293b',
  secondary: '#475569',
  hint: '#627188',
  divider: '#e2e8f0',
  inputBorder: '#8291a7',
  tones: {
    good: { tint: '#d1fae5', text: '#065f46' },
    waiting: { tint: '#fef3c7', text: '#92400e' },
    bad: { tint: '#fee2e2', text: '#991b1b' },
    info: { tint: '#dbeafe', text: '#1e40af' },
    neutral: { tint: '#e2e8f0', text: '#475569' },
  },
  accents: {
    brand: { tint: '#e0e7ff', text: '#4553c9' },
    jobs: { tint: '#dbeafe', text: '#1d4ed8' },
    timecards: { tint: '#ede9fe', text: '#6d28d9' },
    money: { tint: '#d7eef4', text: '#155e75' },
    settings: { tint: '#e0e7ff', text: '#4338ca' },
  },
};
export type ThemeColors = typeof LIGHT_COLORS;
export type Tone = keyof ThemeColors['tones'];

export const DARK_COLORS: ThemeColors = {
  page: '#0f172a',
  card: '#1e293b',
  inset: '#334155',
  highlight: '#2c2a2b',
  heading: '#f1f5f9',
  secondary: '#cbd5e1',
  hint: '#a8b3c4',
  divider: '#374151',
  inputBorder: '#8291a7',
  tones: {
    good: { tint: '#064e3b', text: '#6ee7b7' },
    waiting: { tint: '#78350f', text: '#fcd34d' },
    bad: { tint: '#7f1d1d', text: '#fca5a5' },
    info: { tint: '#1e3a8a', text: '#93c5fd' },
    neutral: { tint: '#334155', text: '#cbd5e1' },
  },
  accents: {
    brand: { tint: '#312e81', text: '#a5b4fc' },
    jobs: { tint: '#1e3a8a', text: '#93c5fd' },
    timecards: { tint: '#4c1d95', text: '#c4b5fd' },
    money: { tint: '#164e63', text: '#67e8f9' },
    settings: { tint: '#312e81', text: '#a5b4fc' },
  },
};

export const RADII = { control: 12, card: 16, pill: 20, dialog: 24 };
export const SPACING = { page: 16, header: 20, cards: 12 };
export const TOUCH_TARGET = 44;
export const CONTENT_MAX_WIDTH = 720;
export const WIDE_LAYOUT_WIDTH = 900;
export const CARD_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.05)';
export const RAISED_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.25)';

export const TEXT_STYLES = {
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  number: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
};
