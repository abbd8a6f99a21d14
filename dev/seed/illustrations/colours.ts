import {z} from 'zod';

/** The light, base, dark and deep tone of each product colour. */
export const COLOUR_TONES = {
  Black: ['#566074', '#2B3242', '#1A1F2B', '#0B0E15'],
  Graphite: ['#8B96A9', '#59647A', '#3C4558', '#232936'],
  Silver: ['#F1F5F9', '#C6CFDB', '#9AA7B9', '#66748A'],
  White: ['#FFFFFF', '#F6F8FB', '#BAC5D6', '#8190A8'],
  Midnight: ['#5874B5', '#2C427A', '#1D2D58', '#101A36'],
  Indigo: ['#A5B4FC', '#6366F1', '#4338CA', '#2A2579'],
  Lavender: ['#E4DEFF', '#B9ACF7', '#9180E0', '#5F4FAE'],
  'Sky Blue': ['#D3EBFD', '#8FC5F0', '#5E9FD8', '#356DA3'],
  Teal: ['#6FE0D0', '#17AFA1', '#0D8079', '#0A4F4D'],
  Sage: ['#D2E7D3', '#98BFA0', '#6C9878', '#41654E'],
  Sand: ['#FBF1DE', '#E6D0AB', '#C4A77A', '#8A7049'],
  Tan: ['#DDA36C', '#B5733C', '#8A5126', '#573014'],
  Coral: ['#FFA39B', '#F7595F', '#D1344A', '#8C1D33'],
  Rose: ['#FFE3E8', '#F5B5C3', '#DD879E', '#A5546D'],
} as const;

export type ColourName = keyof typeof COLOUR_TONES;

export const colourNameSchema = z.enum(
  Object.keys(COLOUR_TONES) as ColourName[],
);
