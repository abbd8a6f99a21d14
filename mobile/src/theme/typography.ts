import type {TextStyle} from 'react-native';

export const TEXT_VARIANTS = {
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '900',
    letterSpacing: -0.5,
  },
  title: {fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.4},
  section: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  price: {fontSize: 16, lineHeight: 22, fontWeight: '900'},
  button: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 22, fontWeight: '400'},
  name: {fontSize: 14, lineHeight: 18, fontWeight: '700'},
  detail: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  badge: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large styles grow less than body text, as in the system's own apps, and stay the largest at 200%. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.55,
  section: 1.7,
};
