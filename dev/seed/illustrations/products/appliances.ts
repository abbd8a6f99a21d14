import {
  BLACK,
  BODY,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  METAL,
  RED,
  SHADOW,
  SLATE,
  STEEL,
  TUBE,
  WHITE,
} from '../paints';
import {
  type Box,
  drawAngledBox,
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawDigits,
  drawKnob,
  drawLens,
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
  transformShapes,
} from '../shapes';

const WASHER_BOX: Box = [76, 48, 248, 304, 14];
const WASHER_FRONT = joinShapes(
  drawCasing(WASHER_BOX),
  drawLine('M76 110h248M76 326h248', DEEP, 1.5, 0.5),
  drawRect(90, 64, 66, 32, 6, DARK, 0.6),
  drawKnob(196, 80, 18),
  drawRect(232, 64, 78, 32, 6, BLACK),
  drawDigits('40°', 254, 72, 1),
  drawCircle(200, 222, 96, DEEP, 0.3),
  drawCircle(200, 218, 94, METAL),
  drawCircle(200, 218, 86, GLASS),
  drawRing(200, 218, 64, STEEL, 4),
  clipShapes(
    drawCircle(200, 218, 62, WHITE),
    drawCircle(200, 218, 62, '#1E3A6E'),
    drawPath('M130 216q36-28 70-4t70-10v90H130z', '#3B82F6'),
    drawPath('M130 232q40 22 74 2t66 4v50H130z', CYAN, 0.75),
    drawCircle(222, 190, 7, WHITE, 0.5),
    drawCircle(180, 248, 5, WHITE, 0.6),
    drawCircle(230, 230, 4, WHITE, 0.6),
  ),
  drawLine('M152 204q8-28 36-35', WHITE, 6, 0.45),
);

export const WASHING_MACHINE: Illustration = [
  drawEllipse(200, 346, 190, 32, SHADOW) +
    drawAngledBox(WASHER_BOX, 84, WASHER_FRONT),
  drawShadow(356, 166) + WASHER_FRONT,
];

const FRIDGE_BOX: Box = [102, 28, 196, 336, 10];
const FRIDGE_FRONT = joinShapes(
  drawCasing(FRIDGE_BOX),
  drawPath('M230 28h40L150 364h-40z', WHITE, 0.12),
  drawLine('M200 29v210M103 240h194M103 302h194', DEEP, 3),
  mirrorShapes(
    drawRect(184, 92, 8, 116, 4, SLATE),
    drawRect(184, 92, 5, 116, 2.5, METAL),
  ),
  repeatShapes(
    2,
    0,
    62,
    drawRect(136, 254, 128, 8, 4, SLATE),
    drawRect(136, 253, 128, 5, 2.5, METAL),
  ),
  drawRect(120, 112, 50, 86, 7, GLASS),
  drawDigits('4°', 138, 121, 0.8),
  drawRect(127, 144, 36, 47, 4, BLACK),
  drawPath('M136 164h18l-2 25h-14z', CYAN, 0.7),
);

export const FRIDGE: Illustration = [
  drawEllipse(200, 356, 166, 28, SHADOW) +
    drawAngledBox(FRIDGE_BOX, 76, FRIDGE_FRONT),
  drawShadow(366, 136) + FRIDGE_FRONT,
];

const AIR_CONDITIONER_FRONT = joinShapes(
  drawEllipse(200, 222, 198, 26, SHADOW),
  drawCasing([18, 94, 364, 126, 22], TUBE),
  drawLine('M19 180h362', DEEP, 1.5, 0.6),
  drawRect(44, 190, 312, 20, 7, BLACK),
  repeatShapes(15, 20, 0, drawRect(58, 191, 3, 16, 1, STEEL, 0.6)),
  drawCasingPath('M46 206h308l8 13H38z'),
  drawRect(296, 124, 60, 32, 8, GLASS),
  drawDigits('24°', 311, 132, 1),
  drawLine('M58 128v24M48 134l20 12M68 134l-20 12', '#38A9F0', 2.5),
  mirrorShapes(
    drawLine('M96 244q-2 40-34 62M148 244q0 50-22 80', '#7DCBF7', 7, 0.8),
  ),
  drawLine('M200 244v88', '#7DCBF7', 7, 0.8),
);

export const AIR_CONDITIONER: Illustration = [
  AIR_CONDITIONER_FRONT,
  drawCloseUp(AIR_CONDITIONER_FRONT, 310, 176, 1.8),
];

const VACUUM_TOP = joinShapes(
  drawCasing([40, 40, 320, 320, 160]),
  drawRing(200, 200, 146, DEEP, 1.5, 0.4),
  drawLine('M54 200h292', DEEP, 1.5, 0.4),
  drawRect(168, 278, 64, 28, 14, BLACK),
  drawRing(186, 292, 6, CYAN, 2.5),
  drawRing(214, 292, 6, WHITE, 2.5),
);

export const ROBOT_VACUUM: Illustration = [
  joinShapes(
    drawEllipse(200, 268, 198, 72, SHADOW),
    mirrorShapes(
      drawLine(
        'M76 284l-52 6M76 284l-42 24M76 284l-16 36M76 284l14 36',
        STEEL,
        3,
      ),
    ),
    drawCasingPath('M40 182v44a160 84 0 0 0 320 0v-44z', CYLINDER),
    drawPath('M40 220a160 84 0 0 0 320 0v8a160 84 0 0 1-320 0z', DEEP),
    drawLine('M148 281q52 9 104 0', BLACK, 20),
    drawLens(200, 285, 8),
    transformShapes('matrix(1 0 0 .525 0 77)', VACUUM_TOP),
    drawPath('M158 136v20a42 21 0 0 0 84 0v-20z', GLASS),
    drawEllipse(200, 136, 43, 22, DARK),
    drawEllipse(200, 135, 41, 20, BODY),
    drawEllipse(200, 167, 9, 3, RED),
  ),
  joinShapes(
    drawShadow(366, 140),
    mirrorShapes(
      drawLine('M92 310l-50 6M92 310l-34 34M92 310l-4 48', STEEL, 3),
    ),
    VACUUM_TOP,
    drawCircle(200, 144, 46, GLASS),
    drawCasing([162, 102, 76, 76, 38]),
  ),
];
