import {AMBER, SLATE, WHITE} from './paints';
import {
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  joinShapes,
  repeatShapes,
  transformShapes,
} from './shapes';

const SEA = joinShapes(
  drawPath(
    'M0 226q70-56 150-24t170 24zM430 226q80-44 210-30v30z',
    '#6C86C4',
    0.45,
  ),
  drawRect(0, 224, 640, 80, 0, '#2F8FD6'),
  repeatShapes(
    7,
    96,
    0,
    drawLine('M8 240h26M50 258h34M14 280h30', WHITE, 2, 0.4),
  ),
);
const ISLAND_HOUSE = joinShapes(
  drawRect(0, 0, 56, 70, 4, WHITE),
  drawRect(44, 0, 12, 70, 3, '#DCE6F5'),
  repeatShapes(2, 19, 0, drawRect(8, 14, 10, 16, 5, '#2563EB')),
);

/** Backdrops of a 640 × 360 storefront picture. The building covers x from 150 to 490. */
export const SCENERY = {
  temple: joinShapes(
    drawPath('M400 300q110-170 240-130v130z', '#8FA6C9', 0.7),
    drawPath('M0 160h136l18 44 60 96H0z', '#C9A77C'),
    drawPath(
      'M0 214q60-26 120 0t100 86H0zM440 300q90-90 200-62v62z',
      '#7FA66F',
    ),
    drawPath('M14 112l56-20 56 20v8H14zM10 153h120v8H10z', '#FFF4DC'),
    repeatShapes(8, 14, 0, drawRect(18, 119, 7, 35, 0, '#FFF4DC')),
  ),
  tower: joinShapes(
    SEA,
    drawRect(40, 150, 76, 152, 2, '#F7EBD3'),
    drawRect(96, 150, 20, 152, 0, '#DECBA6'),
    repeatShapes(5, 17, 0, drawRect(38, 138, 12, 18, 1, '#F7EBD3')),
    drawRect(58, 120, 40, 30, 1, '#EADAB9'),
    repeatShapes(3, 15, 0, drawRect(58, 112, 10, 10, 1, '#EADAB9')),
    repeatShapes(
      3,
      0,
      38,
      repeatShapes(2, 26, 0, drawRect(55, 172, 8, 15, 4, '#8A7049')),
    ),
  ),
  harbour: joinShapes(
    SEA,
    drawPath('M76 160v84H30zM81 178l36 66H81z', WHITE),
    drawPath('M26 249h96l-16 16H42z', '#E11D48'),
    drawPath('M590 150h20l9 152h-38z', '#FFF4DC'),
    drawPath(
      'M588 186h24l1 22h-26zM585 232h30l1 22h-32zM586 132l14-14 14 14z',
      '#E11D48',
    ),
    drawRect(591, 132, 18, 16, 1, AMBER),
    drawRect(584, 147, 32, 5, 2, SLATE),
  ),
  mountains: joinShapes(
    drawPath('M0 190l76-92 130 140 240-30 116-96 78 70v120H0z', '#7D8FC4'),
    drawPath(
      'M76 98l-30 36 20-6 12 14 10-16 20 6zM562 112l-34 28 22-2 12 10 10-12 20 3z',
      WHITE,
      0.9,
    ),
    drawPath('M0 232q90-44 200 10t440-22v82H0z', '#5E9877'),
  ),
  island: joinShapes(
    SEA,
    drawCircle(78, 184, 25, '#2563EB'),
    drawLine('M78 160v-16M72 150h12', WHITE, 3),
    ...['50 184', '0 216', '98 226', '44 244', '584 236'].map(offset =>
      transformShapes(`translate(${offset})`, ISLAND_HOUSE),
    ),
  ),
};

export type Scenery = keyof typeof SCENERY;
