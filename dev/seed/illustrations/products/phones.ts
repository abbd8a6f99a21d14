import {
  BLACK,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GREEN,
  METAL,
  RED,
  WHITE,
} from '../paints';
import {
  type Box,
  drawAngledBox,
  drawCasing,
  drawCasingPath,
  drawCloseUp,
  drawDigits,
  drawLens,
  drawScreen,
  drawShadow,
} from '../parts';
import {
  drawCircle,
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

const PHONE_BOX: Box = [124, 38, 152, 316, 27];
const PHONE_CASING = joinShapes(
  drawRect(274, 112, 6, 44, 2, DARK),
  drawRect(274, 168, 6, 26, 2, DARK),
  drawCasing(PHONE_BOX),
);
const PHONE_FRONT = joinShapes(
  PHONE_CASING,
  drawScreen([126, 40, 148, 312, 25], 4.5),
  drawCircle(200, 57, 4.5, BLACK),
  drawDigits('10', 160, 82, 1.5, WHITE),
  repeatShapes(2, 0, 10, drawCircle(199, 89, 1.8, WHITE)),
  drawDigits('24', 206, 82, 1.5, WHITE),
  mirrorShapes(drawCircle(153, 320, 10, WHITE, 0.25)),
  drawRect(176, 339, 48, 3, 1.5, WHITE, 0.85),
);
const PHONE_BACK = joinShapes(
  PHONE_CASING,
  drawRect(135, 51, 52, 126, 26, DEEP, 0.3),
  drawCasing([135, 49, 50, 124, 25]),
  repeatShapes(3, 0, 38, drawLens(160, 73, 17)),
  drawCircle(199, 66, 5.5, '#FEF3C7'),
  drawRing(200, 240, 12, DEEP, 4, 0.35),
);

export const SMARTPHONE: Illustration = [
  joinShapes(
    drawShadow(362, 160),
    transformShapes('translate(-50 -6)', PHONE_BACK),
    drawRect(164, 46, 62, 302, 27, BLACK, 0.14),
    transformShapes('translate(48 6)', PHONE_FRONT),
  ),
  drawShadow(356, 110) + drawAngledBox(PHONE_BOX, 14, PHONE_FRONT),
  drawCloseUp(transformShapes('rotate(14 170 110)', PHONE_BACK), 180, 112, 1.9),
];

const WATCH_BOX: Box = [122, 106, 156, 184, 46];
const WATCH_CASE = joinShapes(
  drawRect(274, 150, 16, 34, 6, METAL),
  drawRect(274, 202, 9, 42, 4, DARK),
  drawCasing(WATCH_BOX),
  drawRect(128, 112, 144, 172, 41, BLACK),
);
const WATCH_STRAP = joinShapes(
  drawShadow(368, 100),
  drawCasingPath(
    'M142 118q12-24 12-70 0-18 18-18h56q18 0 18 18 0 46 12 70v160q-12 24-12 70 0 18-18 18h-56q-18 0-18-18 0-46-12-70z',
    CYLINDER,
  ),
  repeatShapes(3, 0, 19, drawCircle(200, 312, 4, DEEP)),
  drawRect(150, 52, 100, 16, 5, DARK),
);

export const SMARTWATCH: Illustration = [
  joinShapes(
    WATCH_STRAP,
    WATCH_CASE,
    ...[RED, GREEN, CYAN].map((colour, index) =>
      drawRing(200, 198, 52 - index * 16, colour, 12, 0.22),
    ),
    drawLine('M200 146a52 52 0 1 1-52 52', RED, 12),
    drawLine('M200 162a36 36 0 1 1-23 64', GREEN, 12),
    drawLine('M200 178a20 20 0 0 1 7 39', CYAN, 12),
    drawPath('M169 112h50l-91 120v-79q0-41 41-41z', WHITE, 0.07),
  ),
  joinShapes(
    WATCH_STRAP,
    WATCH_CASE,
    drawScreen([128, 112, 144, 172, 41], 7),
    drawDigits('10', 150, 142, 2.2, WHITE),
    drawDigits('24', 156, 192, 2.2, WHITE),
  ),
];
