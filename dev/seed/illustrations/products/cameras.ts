import {
  BASE,
  BLACK,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  GREEN,
  LENS,
  LIGHT,
  METAL,
  RED,
  SLATE,
  STEEL,
  WHITE,
} from '../paints';
import {
  drawCasing,
  drawCasingPath,
  drawLens,
  drawScreen,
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

const CAMERA_BODY = joinShapes(
  drawShadow(322, 192),
  drawRect(62, 102, 46, 22, 5, METAL),
  drawRect(296, 100, 52, 24, 5, GLASS),
  repeatShapes(7, 6.5, 0, drawLine('M302 105v12', STEEL, 1.5)),
  drawRect(76, 95, 18, 9, 3, RED),
  drawRect(194, 72, 48, 10, 3, SLATE),
  drawCasingPath(
    'M54 120h100l24-36q3-4 10-4h60q7 0 10 4l24 36h64q22 0 22 22v154q0 22-22 22H54q-22 0-22-22V142q0-22 22-22z',
  ),
  drawRect(32, 164, 336, 132, 0, GLASS),
);

export const CAMERA: Illustration = [
  joinShapes(
    CAMERA_BODY,
    drawRect(32, 156, 70, 152, 22, GLASS),
    drawLine('M88 178v108', WHITE, 3, 0.14),
    drawCircle(336, 142, 7, RED),
    drawRect(198, 98, 40, 7, 3.5, DEEP),
    drawCircle(218, 220, 96, METAL),
    drawCircle(218, 220, 91, BLACK),
    drawRing(218, 220, 82, SLATE, 8),
    drawRing(218, 220, 74, RED, 1.5),
    drawLens(218, 220, 68),
  ),
  joinShapes(
    transformShapes('matrix(-1 0 0 1 400 0)', CAMERA_BODY),
    drawRect(150, 92, 64, 46, 12, BLACK),
    drawRect(165, 103, 34, 24, 5, LENS),
    drawScreen([50, 154, 222, 150, 8], 7),
    drawLine(
      'M138 216v-10h10M174 206h10v10M184 242v10h-10M148 252h-10v-10',
      WHITE,
      2,
    ),
    drawRing(320, 240, 21, STEEL, 11),
    repeatShapes(2, 32, 0, drawCircle(304, 186, 8, STEEL)),
  ),
];

export const DRONE: Illustration = [
  joinShapes(
    drawShadow(336, 150),
    mirrorShapes(
      drawLine('M176 172l-68-38', DARK, 14),
      drawRect(96, 112, 22, 30, 6, GLASS),
      drawEllipse(107, 108, 66, 13, STEEL, 0.3),
      drawPath('M45 112q30-14 62-4 32-10 62-4-30 14-62 4-32 10-62 4z', SLATE),
      drawLine('M72 226l-6 52', DARK, 10),
      drawCasingPath('M166 186 70 210v22l100-10z'),
      drawCasing([58, 196, 30, 40, 9], CYLINDER),
      drawRect(62, 182, 22, 16, 4, METAL),
      drawEllipse(73, 178, 68, 15, STEEL, 0.3),
      drawPath('M8 172q34-8 65 6 34-8 65 6-34 8-65-6-34 8-65-6z', BLACK),
    ),
    drawCasingPath(
      'M176 138h48q16 0 22 22l12 50q2 28-30 34h-56q-32-6-30-34l12-50q6-22 22-22z',
    ),
    drawPath('M182 148h36l10 40h-56z', LIGHT, 0.55),
    drawRect(160, 202, 80, 20, 10, BLACK),
    mirrorShapes(drawCircle(173, 212, 4.5, CYAN)),
    drawRect(170, 234, 60, 54, 14, GLASS),
    drawLens(200, 261, 21),
  ),
  joinShapes(
    drawShadow(366, 150),
    mirrorShapes(
      drawLine('M184 176 98 108M184 220l-86 66', DARK, 19),
      drawLine('M184 176 98 108M184 220l-86 66', BASE, 14),
      repeatShapes(
        2,
        0,
        178,
        drawCircle(98, 108, 68, STEEL, 0.22),
        drawCircle(98, 108, 16, DARK),
        drawPath(
          'M44 144q16-34 54-36 22-30 54-36-16 34-54 36-22 30-54 36z',
          SLATE,
        ),
        drawCircle(98, 108, 7, METAL),
      ),
    ),
    drawRect(180, 104, 40, 30, 9, GLASS),
    drawCasing([164, 120, 72, 162, 30]),
    repeatShapes(4, 0, 10, drawLine('M184 160h32', DEEP, 3, 0.5)),
    repeatShapes(4, 10, 0, drawCircle(185, 250, 3, GREEN)),
  ),
];
