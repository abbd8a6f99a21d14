import {
  AMBER,
  BLACK,
  CYAN,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  GREEN,
  LIGHT,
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
  type Shape,
  transformShapes,
} from '../shapes';

// Unprojected, 280 × 180.
const LAPTOP_DECK = joinShapes(
  drawCasing([0, 0, 280, 180, 12]),
  drawRect(18, 14, 244, 96, 6, DARK, 0.6),
  repeatShapes(
    4,
    0,
    18.5,
    repeatShapes(13, 18.5, 0, drawRect(21, 17, 16, 16, 3, BLACK)),
  ),
  repeatShapes(
    2,
    166.5,
    0,
    repeatShapes(4, 18.5, 0, drawRect(21, 91, 16, 16, 3, BLACK)),
  ),
  drawRect(95, 91, 90, 16, 3, BLACK),
  drawRect(92, 118, 96, 54, 6, DARK, 0.5),
);

function drawLaptopKeyRow(rowIndex: number): Shape {
  const keyPitch = 18.6 + rowIndex * 0.75;
  return repeatShapes(
    14,
    keyPitch,
    0,
    drawRect(
      201 - keyPitch * 7,
      269 + rowIndex * 6,
      keyPitch - 2,
      4.6,
      1.2,
      BLACK,
      0.88,
    ),
  );
}

export const LAPTOP: Illustration = [
  joinShapes(
    drawShadow(324, 198),
    drawCasing([52, 70, 296, 196, 12]),
    drawScreen([54, 72, 292, 192, 10], 7),
    drawCircle(200, 75.5, 1.6, STEEL),
    drawPath('M14 311h372q0 11-14 11H28q-14 0-14-11z', DARK),
    drawCasingPath('M52 265h296l37 46H15z'),
    ...[0, 1, 2, 3].map(drawLaptopKeyRow),
    drawPath('M156 295h88l4 13h-96z', DARK, 0.55),
    drawLine('M16 312h368', LIGHT, 1.5),
    drawPath('M172 312h56q-1 5-7 5h-42q-6 0-7-5z', DEEP, 0.6),
  ),
  joinShapes(
    drawEllipse(200, 316, 198, 46, SHADOW),
    repeatShapes(
      7,
      0,
      -1,
      transformShapes(
        'matrix(.84 .17 -.6 .4 126 240)',
        drawRect(0, 0, 280, 180, 12, DEEP),
      ),
    ),
    transformShapes('matrix(.84 .17 -.6 .4 126 233)', LAPTOP_DECK),
    transformShapes(
      'matrix(.84 .17 -.12 .98 149 50)',
      drawCasing([0, 0, 280, 186, 11]),
      drawScreen([2, 2, 276, 183, 9], 7),
    ),
  ),
  joinShapes(
    drawShadow(330, 190),
    transformShapes(
      'translate(32 92) scale(1.2)',
      drawRect(6, -8, 268, 14, 5, DEEP),
      LAPTOP_DECK,
    ),
  ),
];

const CASE_FAN = joinShapes(
  drawCircle(0, 0, 43, NEON, 0.22),
  drawRing(0, 0, 36, NEON, 6),
  ...[0, 60, 120, 180, 240, 300].map(angle =>
    transformShapes(
      `rotate(${angle})`,
      drawPath('M0 0q-8-20 6-30 10 2 15 9Q6-16 0 0z', '#A5B4FC', 0.5),
    ),
  ),
  drawCircle(0, 0, 10, BLACK),
);
const TOWER_BOX: Box = [125, 52, 150, 300, 10];
const TOWER_FRONT = joinShapes(
  drawCasing(TOWER_BOX),
  drawRect(137, 78, 126, 264, 6, GLASS),
  transformShapes('translate(200 124)', repeatShapes(3, 0, 86, CASE_FAN)),
  drawRing(250, 65, 5, CYAN, 2),
  repeatShapes(3, 18, 0, drawRect(142, 63, 12, 5, 2, BLACK)),
);
const TOWER_WINDOW = joinShapes(
  drawRect(0, 0, 250, 220, 6, GLASS),
  drawRect(22, 18, 170, 184, 4, SLATE, 0.6),
  drawLine('M110 60q70-40 124-6M110 80q70-34 124 0', BLACK, 8),
  transformShapes(
    'translate(84 70) scale(.85)',
    drawCircle(0, 0, 44, BLACK),
    CASE_FAN,
  ),
  repeatShapes(4, 11, 0, drawRect(140, 32, 6, 80, 2, NEON)),
  drawRect(16, 136, 200, 40, 5, BLACK),
  drawRect(26, 144, 180, 6, 3, NEON),
  repeatShapes(15, 12, 0, drawRect(28, 157, 6, 12, 1, SLATE)),
);

export const DESKTOP: Illustration = [
  joinShapes(
    drawEllipse(200, 346, 180, 36, SHADOW),
    drawAngledBox(
      TOWER_BOX,
      160,
      TOWER_FRONT +
        transformShapes('matrix(.55 .198 0 1 -24 14)', TOWER_WINDOW),
    ),
  ),
  joinShapes(
    drawShadow(358, 175),
    mirrorShapes(drawRect(80, 344, 40, 13, 4, BLACK)),
    drawCasing([60, 46, 280, 302, 12]),
    transformShapes('translate(75 60)', TOWER_WINDOW),
    repeatShapes(16, 15, 0, drawRect(84, 298, 6, 32, 3, DEEP, 0.7)),
  ),
];

const TABLET_FRONT =
  drawCasing([0, 0, 216, 300, 20]) + drawScreen([2, 2, 212, 296, 18], 9);
const STYLUS = joinShapes(
  drawPath('M0 6a6 6 0 0 1 12 0v196l-6 20-6-20z', METAL),
  drawPath('M3.5 214h5L6 223z', SLATE),
);

export const TABLET: Illustration = [
  joinShapes(
    drawShadow(356, 180),
    drawCasing([44, 40, 216, 300, 20]),
    drawRect(56, 52, 38, 62, 19, DARK, 0.6),
    drawLens(75, 71, 14),
    drawCircle(75, 99, 5, '#FEF3C7'),
    transformShapes('translate(112 54)', TABLET_FRONT),
    transformShapes('translate(342 128)', STYLUS),
  ),
  joinShapes(
    drawShadow(336, 190),
    drawCasing([30, 92, 340, 240, 22]),
    drawScreen([32, 94, 336, 236, 20], 10),
    transformShapes('translate(90 86) rotate(-90)', STYLUS),
  ),
];

const MONITOR_BOX: Box = [30, 62, 340, 208, 8];
const MONITOR_STAND = joinShapes(
  drawShadow(342, 130),
  drawCasingPath('M142 326h116l20 14H122z'),
  drawRect(121, 339, 158, 5, 2.5, DEEP),
  drawCasing([180, 240, 40, 92, 4], CYLINDER),
);
const MONITOR_PANEL = joinShapes(
  drawCasing(MONITOR_BOX),
  drawScreen([30, 62, 340, 196, 7], 4),
  drawRect(138, 232, 124, 17, 6, WHITE, 0.35),
  ...[CYAN, AMBER, WHITE, RED, GREEN, WHITE, CYAN].map((colour, index) =>
    drawRect(143 + index * 17, 235, 11, 11, 3, colour),
  ),
  drawRect(52, 84, 96, 68, 5, WHITE, 0.88),
  repeatShapes(3, 7, 0, drawCircle(60, 91, 2, STEEL)),
  ...[16, 28, 22, 36, 44].map((height, index) =>
    drawRect(62 + index * 16, 144 - height, 11, height, 2, '#6366F1'),
  ),
  drawCircle(356, 264, 1.8, CYAN),
);

export const MONITOR: Illustration = [
  MONITOR_STAND + MONITOR_PANEL,
  MONITOR_STAND + drawAngledBox(MONITOR_BOX, 12, MONITOR_PANEL),
];

const TELEVISION_BOX: Box = [12, 78, 376, 218, 4];
const TELEVISION_STAND = joinShapes(
  drawShadow(324, 170),
  drawRect(180, 270, 40, 46, 0, SLATE),
  drawPath('M128 312h144l22 9H106z', METAL),
  drawRect(106, 320, 188, 4, 2, STEEL),
);
const TELEVISION_PANEL =
  drawCasing(TELEVISION_BOX) + drawScreen(TELEVISION_BOX, 3.5);
const REMOTE_CONTROL = joinShapes(
  drawRect(0, 0, 40, 150, 16, GLASS),
  drawCircle(12, 16, 4, RED),
  drawRing(20, 48, 11, STEEL, 6),
  repeatShapes(
    3,
    0,
    17,
    repeatShapes(2, 16, 0, drawCircle(12, 80, 5, STEEL, 0.6)),
  ),
);

export const TELEVISION: Illustration = [
  TELEVISION_STAND + TELEVISION_PANEL,
  joinShapes(
    TELEVISION_STAND,
    drawAngledBox(TELEVISION_BOX, 7, TELEVISION_PANEL),
    drawShadow(356, 40, 336),
    transformShapes('translate(336 204) rotate(8)', REMOTE_CONTROL),
  ),
];
