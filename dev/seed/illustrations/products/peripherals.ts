import {
  AMBER,
  BASE,
  BLACK,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  GREEN,
  LIGHT,
  METAL,
  SLATE,
  STEEL,
  WHITE,
} from '../paints';
import {
  type Box,
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawScreen,
  drawShadow,
} from '../parts';
import {
  clipShapes,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  type Illustration,
  joinShapes,
  mirrorShapes,
  repeatShapes,
  type Shape,
  transformShapes,
} from '../shapes';

// Key widths in units; each row is 15 units wide.
const KEY_ROWS = [
  [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2],
  [1.5, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1.5],
  [1.75, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2.25],
  [2.25, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2.75],
  [1.25, 1.25, 1.25, 6.25, 1, 1, 1, 1, 1],
];
const KEY_PITCH = 23;

function drawKeyRow(keyWidths: number[], rowIndex: number): Shape {
  const y = 138 + rowIndex * 25;
  let nextX = 28;
  return keyWidths
    .map((unitCount, keyIndex) => {
      const x = nextX;
      const width = unitCount * KEY_PITCH;
      nextX += width;
      const isAccentKey =
        rowIndex + keyIndex === 0 || (rowIndex === 2 && unitCount > 2);
      const plainFill = unitCount === 1 ? '#F8FAFC' : BASE;
      const fill = isAccentKey ? '#FB7C4B' : plainFill;
      return joinShapes(
        drawRect(x, y, width - 2, 23, 4, fill, 0.7),
        drawRect(x + 2, y + 1, width - 6, 17, 3, fill),
        drawRect(x + 6, y + 5, 4, 4, 1, SLATE, 0.5),
      );
    })
    .join('');
}

const KEYBOARD_TOP = joinShapes(
  drawRect(16, 134, 368, 150, 16, DEEP),
  drawCasing([17, 126, 366, 148, 15]),
  drawRect(25, 135, 350, 130, 7, DEEP),
  ...KEY_ROWS.map(drawKeyRow),
);

export const KEYBOARD: Illustration = [
  drawShadow(322, 180) +
    transformShapes(
      'translate(200 196) rotate(-14) skewX(8) scale(.94) translate(-200 -200)',
      KEYBOARD_TOP,
    ),
  drawCloseUp(
    transformShapes('rotate(-14 310 200)', KEYBOARD_TOP),
    316,
    200,
    2.1,
  ),
];

const MOUSE_TOP = joinShapes(
  drawRect(110, 150, 14, 34, 5, DEEP),
  drawRect(109, 188, 14, 34, 5, DEEP),
  drawCasingPath(
    'M200 48c58 0 82 36 82 92 0 36 6 60 6 100 0 62-36 100-88 100s-88-38-88-100c0-40 6-64 6-100 0-56 24-92 82-92z',
  ),
  drawLine('M200 48v130M118 166q82 26 164 0', DEEP, 2.5, 0.7),
  drawRect(186, 78, 28, 62, 14, DEEP),
  drawRect(191, 84, 18, 50, 9, METAL),
  repeatShapes(7, 0, 6, drawLine('M194 91h12', SLATE, 1.5, 0.6)),
  drawRect(193, 148, 14, 18, 5, DEEP),
  drawLine('M134 140q0-62 40-74M130 230q-2 40 14 64', WHITE, 6, 0.3),
  drawRing(200, 276, 11, DEEP, 4, 0.45),
);

export const MOUSE: Illustration = [
  drawShadow(354, 120) + transformShapes('rotate(20 200 196)', MOUSE_TOP),
  joinShapes(
    drawShadow(282, 190),
    drawCircle(104, 186, 24, SLATE),
    drawPath('M38 250h326q-4 30-40 30H66q-26 0-28-30z', DEEP),
    drawCasingPath(
      'M38 250c-4-50 100-122 196-122 84 0 134 66 130 122q-70 18-160 10T38 250z',
    ),
    drawLine('M42 232q100-16 156-100', DEEP, 2.5, 0.7),
    repeatShapes(2, 46, -5, drawLine('M166 208l32-4', DEEP, 11)),
    drawLine('M226 144q60-2 96 42', WHITE, 6, 0.35),
  ),
];

const PRINTER_BOX: Box = [40, 160, 320, 156, 18];
const PRINTER_FRONT = joinShapes(
  drawShadow(326, 196),
  drawRect(104, 92, 192, 70, 8, SLATE),
  drawRect(119, 59, 162, 100, 3, '#CBD5E1'),
  drawRect(120, 60, 160, 100, 2, WHITE),
  drawRect(46, 142, 308, 30, 10, GLASS),
  drawCasing(PRINTER_BOX),
  drawLine('M40 218h320', DEEP, 1.5, 0.5),
  drawScreen([62, 172, 62, 36, 5], 3),
  repeatShapes(3, 20, 0, drawCircle(144, 190, 5.5, DEEP, 0.7)),
  drawCircle(336, 190, 5, GREEN),
  ...[BLACK, CYAN, '#EC4899', AMBER].map((colour, index) =>
    drawRect(304 + index * 11, 240, 8, 52, 3, colour),
  ),
  drawRect(84, 238, 204, 58, 8, BLACK),
  drawPath('M98 280h176l22 62H76z', SLATE),
  drawPath('M112 254h148l22 80H90z', WHITE),
  clipShapes(
    drawPath('M119 260h134l17 66H102z', WHITE),
    drawScreen([100, 250, 172, 80, 0], 0),
  ),
);

export const PRINTER: Illustration = [
  PRINTER_FRONT,
  drawCloseUp(PRINTER_FRONT, 262, 252, 1.7),
];

const ROUTER_ANTENNA =
  drawCasing([-8, -170, 16, 180, 8], CYLINDER) +
  drawRect(-9, -22, 18, 5, 1, DEEP);
const ROUTER_FRONT = joinShapes(
  drawShadow(328, 190),
  mirrorShapes(
    transformShapes('translate(86 250) rotate(-14)', ROUTER_ANTENNA),
    transformShapes('translate(134 240) rotate(-5)', ROUTER_ANTENNA),
    drawRect(74, 314, 38, 12, 4, BLACK),
  ),
  drawLine(
    'M182 156q18-16 36 0M168 138q32-28 64 0M154 120q46-40 92 0',
    CYAN,
    8,
  ),
  drawCircle(200, 174, 7, CYAN),
  drawRect(35, 272, 330, 46, 18, DARK),
  drawCasingPath(
    'M84 230h232q10 0 16 8l30 40q6 12-10 12H48q-16 0-10-12l30-40q6-8 16-8z',
  ),
  mirrorShapes(
    repeatShapes(6, 15, 0, drawLine('M104 244l-14 30', DEEP, 3, 0.5)),
  ),
  drawRect(130, 297, 140, 14, 7, BLACK),
  repeatShapes(6, 22, 0, drawCircle(145, 304, 3, GREEN)),
);

export const ROUTER: Illustration = [
  ROUTER_FRONT,
  joinShapes(
    ROUTER_FRONT,
    drawRect(70, 293, 260, 22, 5, BLACK),
    ...[CYAN, AMBER, AMBER, AMBER, AMBER].map((colour, index) =>
      drawLine(`M${128 + index * 32} 298h20v9h-5v4h-10v-4h-5z`, colour, 2.5),
    ),
    mirrorShapes(drawRing(94, 304, 5, STEEL, 2)),
  ),
];

const BAG_FRONT = joinShapes(
  drawCasing([40, 124, 320, 208, 26]),
  drawPath('M40 296h320v10q0 26-26 26H66q-26 0-26-26z', DEEP, 0.6),
  drawLine('M54 142h292', DEEP, 3, 0.7),
  mirrorShapes(
    drawRect(132, 150, 22, 46, 6, '#6B3F1F'),
    drawCircle(143, 183, 4, METAL),
    drawRing(36, 158, 8, STEEL, 4),
  ),
  drawLine('M143 160v-40q0-46 57-46t57 46v40', '#7C4A24', 14),
  drawLine('M172 79q28-10 56 0', '#4A2A12', 19),
  drawRect(76, 212, 248, 98, 14, DEEP, 0.3),
  drawCasing([76, 208, 248, 96, 14]),
  drawLine('M90 228h220', DEEP, 6),
  repeatShapes(36, 6, 0, drawRect(93, 226, 3, 4, 0, '#E2E8F0')),
  drawRect(280, 226, 9, 28, 4, METAL),
  drawRect(180, 266, 40, 20, 4, '#7C4A24'),
  repeatShapes(25, 12, 0, drawLine('M53 319h6', LIGHT, 1.2, 0.7)),
);

export const LAPTOP_BAG: Illustration = [
  drawShadow(336, 192) + BAG_FRONT,
  joinShapes(
    drawShadow(356, 192),
    transformShapes(
      'rotate(-9 200 150)',
      drawRect(68, 58, 264, 180, 12, STEEL),
      drawRect(68, 62, 264, 180, 12, METAL),
    ),
    transformShapes('translate(0 20)', BAG_FRONT),
  ),
];
