import {
  AMBER,
  BLACK,
  CYAN,
  DEEP,
  GLASS,
  GREEN,
  METAL,
  NEON,
  RED,
  SHADOW,
  SLATE,
  STEEL,
  WHITE,
} from '../paints';
import {
  type Box,
  drawAngledBox,
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawShadow,
} from '../parts';
import {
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

const CONTROLLER_FRONT = joinShapes(
  mirrorShapes(drawLine('M92 106q24-16 54-12', SLATE, 20)),
  drawCasingPath(
    'M130 98h140c40 0 62 12 74 48 14 42 32 108 28 136-4 32-42 38-62 12l-32-42H122l-32 42c-20 26-58 20-62-12-4-28 14-94 28-136 12-36 34-48 74-48z',
  ),
  drawPath(
    'M136 196h128q24 2 34 36l20 70-8-8-32-40H122l-32 40-8 8 20-70q10-34 34-36z',
    GLASS,
  ),
  mirrorShapes(
    drawCircle(152, 216, 28, BLACK),
    drawCircle(152, 213, 20, SLATE),
    drawRing(152, 213, 15, STEEL, 1.5, 0.6),
    drawRect(138, 116, 7, 16, 3.5, DEEP),
  ),
  drawRect(154, 104, 92, 62, 12, NEON),
  drawRect(157, 100, 86, 62, 10, GLASS),
  drawCircle(200, 214, 8, METAL),
  drawLine('M80 160h44M102 138v44', BLACK, 16),
  drawCircle(298, 160, 38, DEEP, 0.3),
  drawCircle(298, 138, 11, AMBER),
  drawCircle(320, 160, 11, RED),
  drawCircle(298, 182, 11, GREEN),
  drawCircle(276, 160, 11, CYAN),
  drawLine('M58 186q-14 46-16 84', WHITE, 5, 0.3),
);

export const CONTROLLER: Illustration = [
  drawShadow(324, 192) + CONTROLLER_FRONT,
  drawCloseUp(CONTROLLER_FRONT, 276, 176, 2),
];

const CONSOLE_BOX: Box = [138, 52, 124, 292, 14];
const CONSOLE_FRONT = joinShapes(
  drawCasing(CONSOLE_BOX),
  drawPath('M176 52h48q-14 146 0 292h-48q14-146 0-292z', GLASS),
  mirrorShapes(drawLine('M176 54q14 144 0 288', CYAN, 3)),
  drawRing(200, 84, 7, WHITE, 2.5),
  drawRect(240, 190, 5, 124, 2.5, DEEP),
  repeatShapes(2, 0, 24, drawRect(197, 280, 6, 15, 3, STEEL)),
);
const CONSOLE_ANGLED = drawAngledBox(
  CONSOLE_BOX,
  130,
  CONSOLE_FRONT +
    transformShapes(
      'matrix(.72 .26 0 1 72 130)',
      drawCircle(0, 0, 66, GLASS),
      ...[14, 26, 38, 50, 60].map(radius =>
        drawRing(0, 0, radius, STEEL, 1.5, 0.5),
      ),
    ),
);

export const CONSOLE: Illustration = [
  joinShapes(
    drawEllipse(200, 344, 194, 30, SHADOW),
    transformShapes('translate(-50 -4)', CONSOLE_ANGLED),
    transformShapes('translate(174 188) scale(.55)', CONTROLLER_FRONT),
  ),
  drawEllipse(200, 338, 160, 32, SHADOW) + CONSOLE_ANGLED,
];
