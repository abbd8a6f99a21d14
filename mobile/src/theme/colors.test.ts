import {describe, expect, it} from '@jest/globals';
import {DARK_COLORS, LIGHT_COLORS, TONES, type ColorToken} from './colors';

function calculateLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'primaryText',
  'dangerText',
  'successText',
] as const;
const COLOR_PAIRS: {foreground: ColorToken; background: ColorToken}[] = [
  ...Object.values(TONES),
  ...TEXT_TOKENS.flatMap(foreground =>
    (['background', 'surface'] as const).map(background => ({
      foreground,
      background,
    })),
  ),
  {foreground: 'onPrimaryMuted', background: 'primary'},
  {foreground: 'onImage', background: 'imageBackground'},
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(COLOR_PAIRS)(
    'gives $foreground on $background a contrast of 4.5:1',
    ({foreground, background}) => {
      const luminances = [foreground, background].map(
        token => calculateLuminance(colors[token]) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
