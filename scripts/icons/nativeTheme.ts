/** Colors that the operating system draws: the launch screen, the window and the text cursor. */
export const NATIVE_COLORS = {
  light: { background: '#F8FAFC', accent: '#4F46E5' },
  dark: { background: '#0F172A', accent: '#A5B4FC' },
} as const;

export type ColorScheme = keyof typeof NATIVE_COLORS;
export type ColorRole = keyof (typeof NATIVE_COLORS)[ColorScheme];

/** Side length of the mark on the launch screen, in dp on Android and in points on iOS. */
export const LAUNCH_MARK_SIZE = 112;
