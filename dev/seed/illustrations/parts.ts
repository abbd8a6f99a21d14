import {
  BASE,
  BLACK,
  BODY,
  CYAN,
  DARK,
  LENS,
  METAL,
  SHADOW,
  SLATE,
  WHITE,
} from './paints';
import {
  clipShapes,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRing,
  joinShapes,
  repeatShapes,
  type Shape,
  transformShapes,
} from './shapes';

export type Box = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
];

export function drawShadow(y: number, radius: number, x = 200): Shape {
  return drawEllipse(x, y, radius, 8 + radius / 16, SHADOW);
}

/** A casing in the product's colour. The outline keeps a white product visible on a light page. */
export function drawCasing(
  [x, y, width, height, radius]: Box,
  fill = BODY,
): Shape {
  return joinShapes(
    drawRect(x - 1, y - 1, width + 2, height + 2.5, radius + 1, DARK),
    drawRect(x, y, width, height, radius, fill),
  );
}

export function drawCasingPath(pathData: string, fill = BODY): Shape {
  return drawLine(pathData, DARK, 2.5) + drawPath(pathData, fill);
}

/** A black panel that fills `box` and shows the wallpaper inside a border of width `bezel`. */
export function drawScreen(box: Box, bezel: number): Shape {
  const [x, y, width, height, radius] = box;
  return joinShapes(
    drawRect(...box, BLACK),
    clipShapes(
      drawRect(
        x + bezel,
        y + bezel,
        width - 2 * bezel,
        height - 2 * bezel,
        Math.max(1, radius - bezel),
        BLACK,
      ),
      `<use href="#wallpaper" x="${x}" y="${y}" width="${width}" height="${height}"/>`,
      drawPath(
        `M${x} ${y}h${width * 0.45}L${x + width * 0.12} ${y + height}H${x}z`,
        WHITE,
        0.08,
      ),
    ),
  );
}

export function drawLens(x: number, y: number, radius: number): Shape {
  return transformShapes(
    `translate(${x} ${y}) scale(${radius / 20})`,
    drawCircle(0, 0, 20, METAL),
    drawCircle(0, 0, 18.5, BLACK),
    drawRing(0, 0, 15, SLATE, 1),
    drawCircle(0, 0, 12, LENS),
    drawCircle(0, 0, 5, BLACK, 0.8),
    drawCircle(-4.5, -5, 2.6, WHITE, 0.75),
    drawCircle(5, 5.5, 1.3, WHITE, 0.4),
  );
}

const DIGIT_PATHS: Record<string, string> = {
  0: 'M0 0h8v16H0z',
  1: 'M6 0v16',
  2: 'M0 0h8v8H0v8h8',
  4: 'M0 0v8h8M8 0v16',
  8: 'M0 0h8v16H0zM0 8h8',
  '°': 'M0 0h4v4H0z',
};

/** Seven-segment text, drawn as paths so that the result does not depend on installed fonts. */
export function drawDigits(
  text: string,
  x: number,
  y: number,
  scale: number,
  colour = CYAN,
): Shape {
  return transformShapes(
    `translate(${x} ${y}) scale(${scale})`,
    ...[...text].map((digit, index) =>
      transformShapes(
        `translate(${index * 13})`,
        drawLine(DIGIT_PATHS[digit] ?? '', colour, 2.2),
      ),
    ),
  );
}

export function drawBolt(
  x: number,
  y: number,
  scale: number,
  fill: string,
): Shape {
  return transformShapes(
    `translate(${x} ${y}) scale(${scale})`,
    drawPath('M2-11-7 2h6l-1 9 9-13H1z', fill),
  );
}

export function drawKnob(x: number, y: number, radius: number): Shape {
  return joinShapes(
    drawCircle(x, y + 1, radius + 2, BLACK, 0.25),
    drawCircle(x, y, radius, METAL),
    drawLine(`M${x} ${y - radius * 0.75}v${radius * 0.4}`, SLATE, 2),
  );
}

/** A three-quarter view of a solid whose front, `face`, fills `box`. */
export function drawAngledBox(box: Box, depth: number, face: Shape): Shape {
  const [x, y, width, height, radius] = box;
  const section =
    drawRect(x - 1, y - 1, width + 2, height + 2, radius, BASE) +
    drawRect(x - 1, y + 2, width + 2, height - 1, radius, DARK);
  return transformShapes(
    `translate(${200 + depth * 0.41} ${200 + depth * 0.13}) matrix(.82 -.08 0 .92 0 0) translate(-200 -200)`,
    transformShapes(
      `translate(${-depth} ${-depth * 0.36})`,
      repeatShapes(
        depth,
        1,
        0.36,
        drawRect(x - 2, y - 2, width + 4, height + 4, radius, DARK),
      ),
      repeatShapes(depth, 1, 0.36, section),
    ),
    face,
  );
}

/** A round detail view of `view`, centred on `x` and `y`. */
export function drawCloseUp(
  view: Shape,
  x: number,
  y: number,
  scale: number,
): Shape {
  return joinShapes(
    drawCircle(200, 206, 190, SHADOW),
    drawCircle(200, 200, 174, WHITE),
    drawCircle(200, 200, 167, '#E0E7FF'),
    clipShapes(
      drawCircle(200, 200, 167, WHITE),
      transformShapes(
        `translate(200 200) scale(${scale}) translate(${-x} ${-y})`,
        view,
      ),
    ),
  );
}
