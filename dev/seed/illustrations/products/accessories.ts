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
  SHADOW,
  SLATE,
  STEEL,
  TUBE,
  WHITE,
} from '../paints';
import {
  type Box,
  drawAngledBox,
  drawBolt,
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawDigits,
  drawShadow,
} from '../parts';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawRect,
  type Illustration,
  joinShapes,
  repeatShapes,
  type Shape,
  transformShapes,
} from '../shapes';

function drawUsbPort(x: number, y: number): Shape {
  return (
    drawRect(x - 26, y - 9, 52, 18, 9, BLACK) +
    drawRect(x - 16, y - 2, 32, 4, 2, STEEL)
  );
}

const CHARGER_BOX: Box = [120, 100, 160, 220, 28];
const CHARGER_FRONT = joinShapes(
  drawCasing(CHARGER_BOX),
  drawRect(134, 114, 132, 192, 18, DEEP, 0.25),
  drawBolt(200, 142, 1.5, AMBER),
  drawUsbPort(200, 186),
  drawUsbPort(200, 224),
  drawRect(168, 254, 64, 28, 4, BLACK),
  drawRect(174, 260, 52, 9, 1, '#6366F1'),
);

export const CHARGER: Illustration = [
  joinShapes(
    drawEllipse(220, 322, 170, 30, SHADOW),
    repeatShapes(
      2,
      0,
      56,
      drawLine('M42 138l60 20', STEEL, 13),
      drawLine('M42 135l22 7', WHITE, 3, 0.8),
      drawLine('M70 147l30 10', SLATE, 14),
    ),
    drawCasingPath('M96 128l60 18v116l-60-20q-8-3-8-12v-94q0-10 8-8z', TUBE),
    transformShapes(
      'translate(40)',
      drawAngledBox(CHARGER_BOX, 110, CHARGER_FRONT),
    ),
  ),
  drawShadow(342, 130) +
    transformShapes('matrix(1.25 0 0 1.25 -50 -62)', CHARGER_FRONT),
];

const CABLE_PLUG = joinShapes(
  drawRect(-15, -92, 30, 36, 7, METAL),
  drawRect(-9, -88, 18, 3, 1.5, SLATE),
  drawRect(-11, -8, 22, 26, 5, DARK),
  drawCasing([-21, -64, 42, 64, 10], CYLINDER),
  drawBolt(0, -32, 1.1, DEEP),
);
const CABLE_COIL = joinShapes(
  ...[
    'M150 130c0 50-88 50-88 122 0 56 62 84 132 84',
    'M194 336c70 0 124-30 124-80s-54-72-116-72-116 24-116 68 50 64 112 64',
    'M198 316c56 0 96-20 96-58s-42-52-92-52-92 14-92 46 40 44 90 44c90 0 140-30 140-80s-88-44-88-96',
  ].map(
    pathData =>
      drawLine(pathData, DARK, 15) +
      drawLine(pathData, BASE, 11) +
      drawLine(pathData, LIGHT, 3, 0.6),
  ),
  transformShapes('translate(150 130)', CABLE_PLUG),
  transformShapes('translate(252 118)', CABLE_PLUG),
);

export const CABLE: Illustration = [
  drawShadow(352, 160) + CABLE_COIL,
  drawCloseUp(CABLE_COIL, 200, 92, 1.9),
];

const POWER_BANK_BOX: Box = [112, 50, 176, 300, 28];
const POWER_BANK_FRONT = joinShapes(
  drawCasing(POWER_BANK_BOX),
  drawRect(124, 62, 152, 92, 19, GLASS),
  drawDigits('82', 166, 80, 2.4),
  drawBolt(240, 99, 1.2, GREEN),
  repeatShapes(4, 27, 0, drawRect(149, 134, 22, 5, 2.5, GREEN)),
  repeatShapes(9, 16, 0, drawLine('M136 178v112', DEEP, 4, 0.22)),
  repeatShapes(2, 68, 0, drawUsbPort(166, 320)),
);

export const POWER_BANK: Illustration = [
  drawShadow(350, 136) + drawAngledBox(POWER_BANK_BOX, 44, POWER_BANK_FRONT),
  drawCloseUp(POWER_BANK_FRONT, 200, 124, 1.6),
];

const DRIVE_BOX: Box = [96, 70, 208, 270, 30];
const DRIVE_FRONT = joinShapes(
  drawCasing(DRIVE_BOX),
  clipShapes(
    drawRect(...DRIVE_BOX, WHITE),
    repeatShapes(
      8,
      0,
      16,
      drawLine('M90 244q56-40 110-12t110-14', DEEP, 4, 0.3),
    ),
  ),
  drawLine(
    'M160 134h-16a8 8 0 0 0 0 16h10a8 8 0 0 1 0 16h-17M198 134h-16a8 8 0 0 0 0 16h10a8 8 0 0 1 0 16h-17M214 134h8a16 16 0 0 1 0 32h-8z',
    WHITE,
    6,
    0.92,
  ),
  drawCircle(274, 100, 5, CYAN),
);

export const DRIVE: Illustration = [
  joinShapes(
    drawShadow(344, 150),
    drawLine('M200 64c0-50 140-56 140 50v110', SLATE, 9),
    drawRect(186, 52, 28, 36, 6, GLASS),
    drawRect(331, 252, 18, 26, 5, METAL),
    drawRect(326, 212, 28, 46, 6, GLASS),
    drawAngledBox(DRIVE_BOX, 22, DRIVE_FRONT),
  ),
  drawShadow(344, 140) + DRIVE_FRONT,
];
