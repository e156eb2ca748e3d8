const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  line: '#E2E8F0',
  text: '#1E293B',
  muted: '#5B6B82',
  neutralTint: '#F1F5F9',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF2FF',
  positive: '#047857',
  positiveTint: '#D1FAE5',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  negative: '#B91C1C',
  negativeTint: '#FEE2E2',
  heroStart: '#5B5BEF',
  heroEnd: '#4338CA',
  onHero: '#FFFFFF',
  heroTint: '#1E1B4B52',
  heroLine: '#FFFFFF47',
  floating: '#1E293B',
  onFloating: '#F8FAFC',
  floatingAction: '#C7D2FE',
  star: '#D97706',
  backdrop: '#020617',
  shadow: '#0F172A0F',
  strongShadow: '#312E8140',
  series1: '#4F46E5',
  series2: '#0D9488',
  series3: '#D97706',
  series4: '#DB2777',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0F172A',
  surface: '#1E293B',
  line: '#334155',
  text: '#F8FAFC',
  muted: '#94A3B8',
  neutralTint: '#273449',
  primary: '#A5B4FC',
  onPrimary: '#0F172A',
  primaryTint: '#312E81',
  positive: '#6EE7B7',
  positiveTint: '#064E3B',
  caution: '#FCD34D',
  cautionTint: '#451A03',
  negative: '#FCA5A5',
  negativeTint: '#450A0A',
  heroStart: '#3730A3',
  heroEnd: '#1E1B4B',
  onHero: '#FFFFFF',
  heroTint: '#FFFFFF1F',
  heroLine: '#FFFFFF38',
  floating: '#3B4A63',
  onFloating: '#F8FAFC',
  floatingAction: '#C7D2FE',
  star: '#FBBF24',
  backdrop: '#000000',
  shadow: '#00000033',
  strongShadow: '#00000066',
  series1: '#A5B4FC',
  series2: '#2DD4BF',
  series3: '#FBBF24',
  series4: '#F472B6',
};

export const COLOR_SCHEMES: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'primary' | 'positive' | 'caution' | 'negative' | 'neutral' | 'hero';

export const TONES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  neutral: { foreground: 'muted', background: 'neutralTint' },
  hero: { foreground: 'onHero', background: 'heroTint' },
};

/** Stored with each tag, so they are the same in both schemes. */
export const TAG_COLORS = {
  teal: '#0D9488',
  pink: '#DB2777',
  amber: '#D97706',
  blue: '#3B82F6',
  green: '#16A34A',
  purple: '#A855F7',
  red: '#EF4444',
  gray: '#64748B',
};

export type TagColorName = keyof typeof TAG_COLORS;
