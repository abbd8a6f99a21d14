import {
  AMBER,
  BLACK,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  METAL,
  RED,
  SLATE,
  STEEL,
  WHITE,
} from '../paints';
import {
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawDigits,
  drawKnob,
  drawShadow,
} from '../parts';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  type Illustration,
  joinShapes,
  mirrorShapes,
  repeatShapes,
} from '../shapes';

const ESPRESSO_FRONT = joinShapes(
  drawShadow(354, 166),
  repeatShapes(2, 52, 0, drawPath('M124 72q0-30 20-30t20 30z', METAL)),
  drawCasing([96, 130, 208, 200, 10], DARK),
  drawRect(116, 150, 168, 166, 6, METAL),
  drawRect(116, 150, 168, 166, 6, SLATE, 0.35),
  drawLine('M292 160q30 4 32 34l8 76', STEEL, 7),
  drawLine('M326 212l3 26', BLACK, 12),
  drawRect(164, 156, 72, 30, 5, GLASS),
  drawCasing([80, 70, 240, 94, 22]),
  drawCircle(200, 116, 30, METAL),
  drawCircle(200, 116, 24, WHITE),
  drawLine('M183 122a18 18 0 1 1 34 0', STEEL, 3),
  drawLine('M200 118l10-14', RED, 3),
  mirrorShapes(drawKnob(128, 116, 15)),
  drawPath('M168 184h64v14q0 16-20 16h-24q-20 0-20-16z', METAL),
  drawLine('M166 196l-24 3', STEEL, 9),
  drawLine('M140 199l-76 10', '#7C4A24', 18),
  mirrorShapes(drawLine('M193 215v52', '#7A4420', 3)),
  drawRing(235, 283, 12, WHITE, 6),
  drawPath('M166 264h68q0 50-34 50t-34-50z', WHITE),
  drawEllipse(200, 265, 31, 5, '#C98A4B'),
  drawCasing([80, 316, 240, 34, 10]),
  drawRect(92, 311, 216, 9, 4, METAL),
);

export const ESPRESSO_MACHINE: Illustration = [
  ESPRESSO_FRONT,
  drawCloseUp(ESPRESSO_FRONT, 200, 240, 1.9),
];

const KETTLE_SIDE = joinShapes(
  drawShadow(354, 150),
  drawLine('M256 116h44q36 0 36 42 0 80-44 122', BLACK, 22),
  drawLine('M276 111h24q28 0 34 22', WHITE, 3, 0.25),
  drawCasingPath('M130 116H66q-8 2-2 10l48 62z', CYLINDER),
  drawCircle(190, 62, 14, METAL),
  drawPath('M126 104q8-32 64-32t64 32z', METAL),
  drawCasingPath(
    'M124 102h132c22 60 42 140 42 190q0 26-26 26H108q-26 0-26-26c0-50 20-130 42-190z',
    CYLINDER,
  ),
  drawRect(206, 146, 26, 130, 13, GLASS),
  drawRect(210, 196, 18, 76, 9, CYAN, 0.8),
  repeatShapes(4, 0, 28, drawLine('M240 168h10', DEEP, 2.5)),
  drawRect(86, 310, 208, 16, 6, METAL),
  drawRect(78, 326, 224, 24, 10, GLASS),
  drawRect(176, 335, 28, 5, 2.5, CYAN),
  drawLine('M62 96q-14-16 0-30t0-28M86 94q-10-12 0-24', '#B6C4DA', 5, 0.8),
);

export const KETTLE: Illustration = [
  KETTLE_SIDE,
  drawCloseUp(KETTLE_SIDE, 160, 128, 1.5),
];

const AIR_FRYER_FRONT = joinShapes(
  drawShadow(354, 160),
  mirrorShapes(drawRect(116, 340, 36, 13, 5, BLACK)),
  drawCasingPath(
    'M146 50h108q62 0 66 66l6 170q0 58-58 58H132q-58 0-58-58l6-170q4-66 66-66z',
    CYLINDER,
  ),
  drawRect(112, 74, 176, 96, 28, GLASS),
  drawDigits('180°', 160, 94, 1.9, WHITE),
  ...[CYAN, STEEL, AMBER, STEEL, CYAN].map((colour, index) =>
    drawRing(144 + index * 28, 148, 6, colour, 2),
  ),
  drawLine('M78 190h244', DEEP, 3),
  drawRect(106, 210, 188, 100, 20, BLACK),
  clipShapes(
    drawRect(112, 216, 176, 88, 15, WHITE),
    drawRect(112, 216, 176, 88, 0, '#EA580C', 0.45),
    repeatShapes(8, 24, 0, drawLine('M104 304l26-48', '#E89B1C', 9)),
    repeatShapes(6, 32, 0, drawLine('M134 306l-18-42', '#FCD34D', 9)),
  ),
  drawRect(182, 204, 42, 116, 16, BLACK, 0.25),
  drawCasing([181, 198, 38, 114, 15], CYLINDER),
  drawRect(194, 210, 12, 88, 6, METAL),
);

export const AIR_FRYER: Illustration = [
  AIR_FRYER_FRONT,
  drawCloseUp(AIR_FRYER_FRONT, 200, 170, 1.5),
];
