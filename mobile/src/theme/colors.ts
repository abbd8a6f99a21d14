const SHARED_COLORS = {
  primary: '#4F46E5',
  /** Accent bars and switches; never under text. */
  accent: '#6366F1',
  /** Text and icons on `primary`, `discount`, a gradient or the camera. */
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E0E7FF',
  gradientStart: '#3730A3',
  gradientEnd: '#4F46E5',
  gradientHighlight: '#818CF8',
  logoShade: '#4338CA',
  discount: '#E11D48',
  /** Product pictures keep a light ground in both themes. */
  imageBackground: '#F1F5F9',
  onImage: '#5B6B82',
  highlight: '#FDE68A',
  onHighlight: '#78350F',
  cameraBackground: '#020617',
  switchTrack: '#64748B',
  pickupPin: '#047857',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  textPrimary: '#0F172A',
  textSecondary: '#5B6B82',
  primaryText: '#4F46E5',
  primaryContainer: '#EEF2FF',
  dangerText: '#BE123C',
  dangerContainer: '#FFE4E6',
  successText: '#065F46',
  successContainer: '#D1FAE5',
  warningText: '#92400E',
  warningContainer: '#FEF3C7',
  neutralText: '#475569',
  scrim: 'rgba(15, 23, 42, 0.6)',
  shadow: 'rgba(15, 23, 42, 0.06)',
  raisedShadow: 'rgba(15, 23, 42, 0.18)',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#334155',
  border: '#334155',
  inputBorder: '#475569',
  textPrimary: '#F1F5F9',
  textSecondary: '#94A3B8',
  primaryText: '#A5B4FC',
  primaryContainer: '#312E81',
  dangerText: '#FDA4AF',
  dangerContainer: '#4C0519',
  successText: '#A7F3D0',
  successContainer: '#064E3B',
  warningText: '#FDE68A',
  warningContainer: '#78350F',
  neutralText: '#E2E8F0',
  scrim: 'rgba(2, 6, 23, 0.72)',
  shadow: 'rgba(2, 6, 23, 0.2)',
  raisedShadow: 'rgba(2, 6, 23, 0.6)',
};

/** Foreground and background pairs with a contrast of at least 4.5:1 in both themes. */
export const TONES = {
  primary: {foreground: 'primaryText', background: 'primaryContainer'},
  success: {foreground: 'successText', background: 'successContainer'},
  warning: {foreground: 'warningText', background: 'warningContainer'},
  danger: {foreground: 'dangerText', background: 'dangerContainer'},
  neutral: {foreground: 'neutralText', background: 'surfaceMuted'},
  discount: {foreground: 'onPrimary', background: 'discount'},
  highlight: {foreground: 'onHighlight', background: 'highlight'},
} as const satisfies Record<
  string,
  {foreground: ColorToken; background: ColorToken}
>;
export type Tone = keyof typeof TONES;
