import type {StoreType} from '@voltagora/domain';
import {AMBER, BLACK, createPaintedSvg, SHADOW, SLATE, WHITE} from './paints';
import {drawBolt, drawScreen} from './parts';
import {
  defineGradient,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  joinShapes,
  repeatShapes,
  type Shape,
  transformShapes,
} from './shapes';
import {HEADPHONES} from './products/audio';
import {LAPTOP, TELEVISION} from './products/computers';
import {SMARTPHONE} from './products/phones';
import {SCENERY, type Scenery} from './scenery';

const INDIGO = '#4F46E5';
const DEEP_INDIGO = '#272262';
const INTERIOR = 'url(#interior)';

const SKY_GRADIENTS = [
  ['#4BA8F0', '#BFE4FC', '#F2FAFF'],
  ['#6D6BE0', '#F3A6C0', '#FFE0AE'],
  ['#58B9DC', '#CDEDEA', '#FFF1CC'],
];
const FACADE_COLOURS = ['#F8E9CE', '#EEF1F7', '#F2C9AE', '#F6DE9E', '#DCE7DA'];

// Strokes on a 14 × 20 grid, so that the sign does not depend on installed fonts.
const LETTER_PATHS: Record<string, string> = {
  A: 'M0 20 7 0l7 20M3 14h8',
  C: 'M14 3A8.5 10 0 1 0 14 17',
  G: 'M13 2.5A8.3 10 0 1 0 14 17v-6H8',
  I: 'M7 0v20M3 0h8M3 20h8',
  K: 'M1 0v20M13 0 2 11l4-3 8 12',
  L: 'M2 0v20h11',
  O: 'M7 0a8 10 0 0 0 0 20A8 10 0 0 0 7 0',
  P: 'M1 20V0h6a6 6 0 0 1 0 12H1',
  R: 'M1 20V0h6a6 6 0 0 1 0 12H1h6l6 8',
  T: 'M0 0h14M7 0v20',
  U: 'M0 0v13a7 7 0 0 0 14 0V0',
  V: 'M0 0l7 20 7-20',
};

function drawSign(text: string, y: number): Shape {
  const left = 340 - (text.length * 23) / 2;
  return joinShapes(
    drawRect(150, y + 40, 340, 12, 0, BLACK, 0.16),
    drawRect(142, y, 356, 46, 6, INDIGO),
    drawBolt(left - 24, y + 23, 1.4, AMBER),
    ...[...text].map((letter, index) =>
      transformShapes(
        `translate(${left + index * 23} ${y + 13})`,
        drawLine(LETTER_PATHS[letter] ?? '', WHITE, 4),
      ),
    ),
  );
}

const TREE = joinShapes(
  drawEllipse(0, 2, 34, 6, SHADOW),
  drawLine('M0-20v-50', '#7C5433', 6),
  drawCircle(-18, -74, 22, '#2F7D55'),
  drawCircle(18, -76, 23, '#2F7D55'),
  drawCircle(0, -94, 26, '#3F9967'),
  repeatShapes(
    2,
    26,
    -4,
    drawCircle(-20, -72, 3.5, '#FB923C'),
    drawCircle(-10, -96, 3.5, '#FB923C'),
  ),
  drawPath('M-18-24h36L13 2h-26z', '#C8683F'),
);
const DOOR = joinShapes(
  repeatShapes(
    2,
    33,
    0,
    drawRect(0, 0, 31, 108, 1, INTERIOR),
    drawRect(0, 0, 31, 108, 1, '#93C5FD', 0.4),
  ),
  drawLine('M25 46v24M39 46v24', DEEP_INDIGO, 2.5),
);
const PARCEL =
  drawRect(0, 0, 34, 28, 2, '#D9A566') + drawRect(13, 0, 8, 12, 0, INDIGO);

function drawStore(facadeColour: string): Shape {
  return joinShapes(
    drawRect(150, 44, 340, 260, 0, facadeColour),
    drawRect(150, 46, 340, 8, 0, BLACK, 0.1),
    drawRect(140, 36, 360, 12, 3, WHITE),
    repeatShapes(
      4,
      80,
      0,
      drawRect(174, 66, 52, 54, 2, '#4C7BA8'),
      drawRect(185, 63, 30, 57, 1, WHITE),
      repeatShapes(2, 13, 0, drawRect(188, 67, 11, 50, 0, '#A8D2F2')),
      repeatShapes(8, 8, 0, drawLine('M172 104v18', SLATE, 1.3)),
      drawLine('M171 104h58M169 122h62', SLATE, 2.5),
    ),
    drawRect(158, 182, 324, 122, 2, DEEP_INDIGO),
    repeatShapes(
      2,
      194,
      0,
      drawRect(163, 192, 120, 102, 1, INTERIOR),
      drawRect(169, 280, 108, 14, 1, '#C7D2FE'),
    ),
    transformShapes('translate(288 192)', DOOR),
    transformShapes('translate(169 193) scale(.27)', TELEVISION[0]),
    transformShapes('translate(362 226) scale(.17)', LAPTOP[0]),
    transformShapes('translate(428 239) scale(.115)', HEADPHONES[0]),
    transformShapes('translate(430 196) scale(.1)', SMARTPHONE[0]),
    drawRect(428, 232, 44, 3, 1, '#A5B4FC'),
    drawSign('VOLTAGORA', 138),
  );
}

function drawPickupPoint(facadeColour: string): Shape {
  return joinShapes(
    drawRect(150, 104, 340, 200, 0, facadeColour),
    drawRect(142, 96, 356, 11, 3, WHITE),
    drawRect(162, 182, 190, 122, 4, DEEP_INDIGO),
    repeatShapes(
      4,
      0,
      29,
      repeatShapes(
        4,
        46,
        0,
        drawRect(166, 186, 43, 26, 2, '#818CF8'),
        drawCircle(202, 199, 2, WHITE),
      ),
    ),
    drawRect(258, 215, 43, 55, 2, AMBER),
    drawScreen([263, 221, 33, 26, 3], 2),
    drawRect(268, 255, 23, 5, 2, DEEP_INDIGO),
    drawRect(376, 187, 74, 117, 2, DEEP_INDIGO),
    transformShapes('translate(381 192)', DOOR),
    ...['452 288', '488 288', '468 259'].map(offset =>
      transformShapes(`translate(${offset})`, PARCEL),
    ),
    drawSign('PICKUP', 120),
  );
}

/** Returns a 16:9 picture. `styleIndex` cycles through the skies and facade colours. */
export function createStorefrontSvg(
  type: StoreType,
  scenery: Scenery,
  styleIndex: number,
): string {
  const facadeColour =
    FACADE_COLOURS[styleIndex % FACADE_COLOURS.length] ?? WHITE;
  return createPaintedSvg(
    640,
    360,
    'Indigo',
    joinShapes(
      defineGradient(
        'daylight',
        'vertical',
        SKY_GRADIENTS[styleIndex % SKY_GRADIENTS.length] ?? [],
      ),
      defineGradient('interior', 'vertical', ['#FFF3CF', WHITE]),
      drawRect(0, 0, 640, 300, 0, 'url(#daylight)'),
      drawCircle(566, 66, 38, WHITE, 0.2),
      drawCircle(566, 66, 24, '#FFF8DF'),
      repeatShapes(2, 486, 44, drawLine('M30 56h70M52 44h28', WHITE, 18, 0.85)),
      SCENERY[scenery],
      drawRect(0, 298, 640, 40, 0, '#E7E0D4'),
      repeatShapes(14, 50, 0, drawLine('M16 300l-14 34', '#CFC6B6', 1)),
      drawRect(0, 334, 640, 26, 0, '#566179'),
      drawRect(0, 332, 640, 6, 0, '#BDB6AA'),
      drawEllipse(320, 305, 220, 10, SHADOW),
      transformShapes('translate(542 316)', TREE),
      type === 'store'
        ? drawStore(facadeColour)
        : drawPickupPoint(facadeColour),
    ),
  );
}
