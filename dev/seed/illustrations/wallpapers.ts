import type {ColourName} from './colours';
import {
  defineGradient,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  joinShapes,
  type Shape,
} from './shapes';

function drawSky(...colours: string[]): Shape {
  return joinShapes(
    defineGradient('sky', 'vertical', colours),
    drawRect(0, 0, 160, 100, 0, 'url(#sky)'),
  );
}

function drawSun(x: number, y: number): Shape {
  return joinShapes(
    drawCircle(x, y, 20, '#FFF', 0.08),
    drawCircle(x, y, 14, '#FFF', 0.14),
    drawCircle(x, y, 9, '#FFF8E7', 0.95),
  );
}

function drawMountains(colour: string): Shape {
  return joinShapes(
    drawSun(92, 36),
    drawPath(
      'M0 62 22 44l14 11 28-27 27 29 12-8 14 10 21-21 22 20v42H0z',
      colour,
      0.35,
    ),
    drawPath(
      'M64 28 51 40.5l8-2 4 6 4-7 9 3.5zM138 38l-9 9 7-2 3 4 2-5 6 2z',
      '#FFF',
      0.65,
    ),
    drawPath('M0 70l16-9 26 14 30-17 30 19 26-14 32 13v24H0z', colour, 0.5),
    drawPath('M0 86q34-14 74 0t86-4v18H0z', colour, 0.9),
  );
}

function drawDunes(colour: string): Shape {
  return joinShapes(
    drawSun(88, 34),
    drawPath('M0 62q28-24 66-4t94-8v50H0z', '#FFF', 0.22),
    drawPath('M0 76q40-4 74-16t86 10v30H0z', colour, 0.35),
    drawPath('M0 70q36-4 76 12t84-6v24H0z', colour, 0.45),
    drawPath('M0 94q50-14 92-4t68 0v10H0z', colour, 0.8),
  );
}

function drawSea(colour: string): Shape {
  return joinShapes(
    drawSun(92, 44),
    drawPath(
      'M0 64V44q12-10 24 2t30 18zM112 64q16-16 28-11t20-2v13z',
      colour,
      0.5,
    ),
    drawRect(0, 64, 160, 36, 0, colour, 0.82),
    drawLine(
      'M80 68h24M84 73h18M87 78h10M86 84h12M90 90h5M20 78h14M126 82h16',
      '#FFF',
      1,
      0.5,
    ),
    drawPath('M68 52v22H55zM70 57l9 17h-9zM55 76h25l-4 4H60z', '#FFF'),
  );
}

function drawRibbons(colour: string): Shape {
  return joinShapes(
    drawPath('M0 70C50 90 70-6 160 14v86H0z', colour, 0.28),
    drawPath('M0 84C60 100 80 14 160 34v66H0z', colour, 0.4),
    drawPath('M10 100C70 104 94 38 160 56v44z', '#FFF', 0.28),
    drawPath('M60 100c30-6 56-34 100-22v22z', '#1E1B4B', 0.55),
    drawLine(
      'M0 70C50 90 70-6 160 14M0 84C60 100 80 14 160 34',
      '#FFF',
      0.5,
      0.6,
    ),
  );
}

/** The 160 × 100 picture on the screen of a product of each colour. */
export const WALLPAPERS: Record<ColourName, Shape> = {
  Black: drawSky('#1E1B4B', '#7E22CE', '#F43F5E') + drawRibbons('#FB923C'),
  Graphite: drawSky('#0284C7', '#5EEAD4', '#FEF9C3') + drawMountains('#064E5B'),
  Silver: drawSky('#4F46E5', '#E879B9', '#FDBA74') + drawMountains('#312074'),
  White: drawSky('#0EA5E9', '#BAE6FD', '#FEF3C7') + drawSea('#075EA8'),
  Midnight: drawSky('#0B1650', '#1D4ED8', '#06B6D4') + drawRibbons('#5EEAD4'),
  Indigo: drawSky('#312E81', '#818CF8', '#FBCFE8') + drawDunes('#1E1B4B'),
  Lavender: drawSky('#4338CA', '#A78BFA', '#F9A8D4') + drawDunes('#3B1A86'),
  'Sky Blue': drawSky('#2563EB', '#7DD3FC', '#FFF7ED') + drawSea('#0C4A9E'),
  Teal: drawSky('#0F766E', '#22D3EE', '#A7F3D0') + drawRibbons('#2563EB'),
  Sage: drawSky('#0D9488', '#BEF264', '#FEF9C3') + drawMountains('#14532D'),
  Sand: drawSky('#F59E0B', '#F9683A', '#BE185D') + drawDunes('#5B1449'),
  Tan: drawSky('#EA580C', '#FCD34D', '#FEF3C7') + drawDunes('#7C2D12'),
  Coral: drawSky('#BE123C', '#FB7185', '#FDBA74') + drawRibbons('#FDE047'),
  Rose: drawSky('#C026D3', '#FDA4AF', '#FDE68A') + drawSea('#6B21A8'),
};
