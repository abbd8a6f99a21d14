export const BRAND_NAME = 'Voltagora';

/** The app's light theme, for e-mails and PDFs. */
export const BRAND_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  textPrimary: '#0F172A',
  textSecondary: '#5B6B82',
  primary: '#4F46E5',
  primaryContainer: '#EEF2FF',
} as const;
