import {COLOUR_TONES, type ColourName} from './colours';
import {createSvgDocument, defineGradient, type Shape} from './shapes';
import {WALLPAPERS} from './wallpapers';

// Tones and gradients of the product's colour, resolved by createPaintedSvg.
export const LIGHT = '{light}';
export const BASE = '{base}';
export const DARK = '{dark}';
export const DEEP = '{deep}';
export const BODY = 'url(#body)';
export const CYLINDER = 'url(#cylinder)';
export const TUBE = 'url(#tube)';

export const METAL = 'url(#metal)';
export const GLASS = 'url(#glass)';
export const LENS = 'url(#lens)';
export const NEON = 'url(#neon)';
export const SHADOW = 'url(#shadow)';
export const WHITE = '#FFFFFF';
export const STEEL = '#94A3B8';
export const SLATE = '#334155';
export const BLACK = '#0F1420';
export const CYAN = '#38D9F5';
export const GREEN = '#34D399';
export const AMBER = '#FBBF24';
export const RED = '#FB4B6B';

/** Returns an SVG document that shows `view` in `colour` and defines the paints above. */
export function createPaintedSvg(
  width: number,
  height: number,
  colour: ColourName,
  view: Shape,
): string {
  const [light, base, dark, deep] = COLOUR_TONES[colour];
  return createSvgDocument(
    width,
    height,
    defineGradient('body', 'diagonal', [light, base, base, dark]),
    defineGradient('cylinder', 'horizontal', [
      dark,
      light,
      base,
      base,
      base,
      dark,
    ]),
    defineGradient('tube', 'vertical', [base, light, base, base, dark, dark]),
    defineGradient('metal', 'horizontal', [
      '#9AA7B9',
      '#F8FAFC',
      '#C6CFDB',
      '#8794A8',
    ]),
    defineGradient('glass', 'diagonal', ['#3B475E', '#182031', BLACK]),
    defineGradient('lens', 'diagonal', [
      '#60A5FA',
      '#3730A3',
      '#0B1030',
      '#6D28D9',
    ]),
    defineGradient('neon', 'diagonal', [CYAN, '#818CF8', '#F472B6']),
    `<radialGradient id="shadow"><stop stop-color="${BLACK}" stop-opacity=".34"/><stop offset=".55" stop-color="${BLACK}" stop-opacity=".16"/><stop offset="1" stop-color="${BLACK}" stop-opacity="0"/></radialGradient>`,
    `<symbol id="wallpaper" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">${WALLPAPERS[colour]}</symbol>`,
    view
      .replaceAll(LIGHT, light)
      .replaceAll(BASE, base)
      .replaceAll(DARK, dark)
      .replaceAll(DEEP, deep),
  );
}

export function createProductSvg(view: Shape, colour: ColourName): string {
  return createPaintedSvg(400, 400, colour, view);
}
