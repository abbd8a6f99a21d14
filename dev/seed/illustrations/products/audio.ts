import {
  AMBER,
  BLACK,
  CYLINDER,
  DARK,
  DEEP,
  GLASS,
  GREEN,
  LIGHT,
  METAL,
  RED,
  SLATE,
  STEEL,
  TUBE,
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

export const HEADPHONES: Illustration = [
  joinShapes(
    drawShadow(358, 150),
    drawLine('M82 230v-56a118 124 0 0 1 236 0v56', STEEL, 9),
    drawLine('M112 116a104 108 0 0 1 176 0', DEEP, 24),
    drawCasingPath(
      'M69 166a131 130 0 0 1 262 0q-12 8-25 0a106 106 0 0 0-212 0q-13 8-25 0z',
    ),
    drawLine('M104 92q34-42 86-46', WHITE, 4, 0.4),
    mirrorShapes(
      transformShapes(
        'rotate(-9 110 270)',
        drawCasing([58, 212, 66, 118, 32]),
        drawRect(96, 198, 20, 146, 10, DARK),
        drawRect(106, 194, 50, 154, 25, GLASS),
        drawLine('M140 218q6 52 0 106', WHITE, 3, 0.14),
        drawLine('M71 246v44', WHITE, 5, 0.35),
        drawRect(82, 190, 17, 34, 7, METAL),
      ),
    ),
  ),
  joinShapes(
    drawShadow(362, 110),
    drawCasing([178, 34, 44, 130, 20], CYLINDER),
    drawRect(190, 156, 20, 40, 3, METAL),
    drawEllipse(208, 268, 80, 92, GLASS),
    drawCasing([122, 182, 146, 170, 73]),
    drawCasing([140, 202, 110, 130, 55]),
    ...[14, 34, 52, 34, 14].map((height, index) =>
      drawRect(168 + index * 12, 267 - height / 2, 6, height, 3, DEEP, 0.55),
    ),
  ),
];

const EARBUD = joinShapes(
  drawEllipse(174, 100, 19, 16, SLATE),
  drawCasing([112, 84, 24, 100, 12], CYLINDER),
  drawCasing([108, 54, 66, 60, 30]),
  drawEllipse(128, 80, 5, 10, BLACK, 0.8),
  drawRect(113, 172, 22, 6, 2, METAL),
);
const EARBUD_PAIR = mirrorShapes(transformShapes('rotate(10 140 110)', EARBUD));

export const EARBUDS: Illustration = [
  joinShapes(
    drawShadow(356, 146),
    drawCasing([84, 200, 232, 152, 68]),
    drawLine('M86 252h228', DEEP, 2.5, 0.7),
    drawRect(170, 245, 60, 14, 7, DARK),
    drawCircle(200, 292, 4.5, GREEN),
    drawLine('M110 232q16-20 48-20', WHITE, 5, 0.5),
    transformShapes('translate(0 -4)', EARBUD_PAIR),
  ),
  drawShadow(334, 170) +
    transformShapes('matrix(1.75 0 0 1.75 -150 -14)', EARBUD_PAIR),
];

const SPEAKER_BODY = joinShapes(
  drawLine('M350 170q46-50 14-66-24-6-26 50', AMBER, 5),
  mirrorShapes(drawRect(26, 152, 50, 136, 26, DEEP)),
  drawCasing([42, 142, 316, 156, 38], TUBE),
  repeatShapes(
    16,
    0,
    9,
    `<path d="M70 152h264" stroke="${DEEP}" stroke-opacity=".4" stroke-width="3.5" stroke-linecap="round" stroke-dasharray="0 9"/>`,
  ),
  mirrorShapes(drawLine('M64 148q-14 72 0 144', DEEP, 3, 0.6)),
  drawRect(168, 198, 64, 44, 12, BLACK),
  ...[8, 18, 28, 18, 8].map((height, index) =>
    drawRect(180 + index * 9, 220 - height / 2, 4, height, 2, WHITE),
  ),
  drawLine('M98 220h32M270 220h32M286 204v32', WHITE, 7, 0.92),
);

export const SPEAKER: Illustration = [
  drawShadow(302, 192) + SPEAKER_BODY,
  drawShadow(366, 110) +
    transformShapes(
      'translate(200 204) rotate(-90) scale(.92) translate(-200 -220)',
      SPEAKER_BODY,
    ),
];

const SOUNDBAR_SET = joinShapes(
  drawShadow(312, 198),
  drawCasingPath('M240 78h112l12 16H228z', LIGHT),
  drawCasing([226, 90, 140, 196, 10]),
  drawCircle(296, 164, 54, METAL),
  drawCircle(296, 164, 51, BLACK),
  drawCircle(296, 164, 41, GLASS),
  drawCircle(296, 164, 17, SLATE),
  drawCircle(291, 158, 5, WHITE, 0.25),
  drawCasingPath('M40 238h304l24 20H16z'),
  repeatShapes(4, 18, 0, drawEllipse(165, 246, 4.5, 2, DEEP)),
  drawCasing([14, 254, 356, 54, 14], TUBE),
  repeatShapes(56, 6, 0, drawLine('M27 263v36', DEEP, 1.6, 0.45)),
  drawRect(166, 269, 52, 24, 6, BLACK),
  drawDigits('24', 183, 274, 0.85),
  drawLine(
    'M94 206q22-16 44 0M78 184q38-28 76 0M62 162q54-40 108 0',
    '#A5B4FC',
    6,
    0.85,
  ),
);

export const SOUNDBAR: Illustration = [
  SOUNDBAR_SET,
  drawCloseUp(SOUNDBAR_SET, 262, 212, 1.6),
];

const TURNTABLE_DECK = joinShapes(
  drawCasing([30, 66, 340, 268, 14]),
  drawCircle(168, 206, 122, BLACK, 0.3),
  drawCircle(168, 200, 121, METAL),
  drawCircle(168, 198, 115, BLACK),
  ...[54, 66, 78, 90, 102].map(radius =>
    drawRing(168, 198, radius, SLATE, 1.2),
  ),
  drawPath('M168 198 90 116q22-20 48-27zl78 82q-22 20-48 27z', WHITE, 0.13),
  drawCircle(168, 198, 38, RED),
  drawPath('M130 198a38 38 0 0 0 76 0z', AMBER),
  drawCircle(168, 198, 4, WHITE),
  drawCircle(326, 118, 25, GLASS),
  drawLine('M328 86l-4 116q-2 26-30 40l-40 20', '#DDE3EC', 7),
  drawRect(315, 78, 26, 20, 4, METAL),
  drawLine('M258 260l-22 11', STEEL, 15),
  drawKnob(336, 302, 14),
  drawKnob(56, 310, 10),
);

export const TURNTABLE: Illustration = [
  joinShapes(
    drawShadow(342, 196),
    drawPath('M50 58h300l14 104H36z', '#BFD3F2', 0.4),
    drawLine('M50 58h300l14 104H36z', STEEL, 2.5),
    drawPath('M110 58h50l-60 104H56z', WHITE, 0.35),
    mirrorShapes(drawRect(58, 322, 46, 19, 6, GLASS)),
    drawRect(29, 280, 342, 48, 10, DARK),
    transformShapes('matrix(1 0 0 .54 0 122)', TURNTABLE_DECK),
  ),
  drawShadow(342, 190) + TURNTABLE_DECK,
];
