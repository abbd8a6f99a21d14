/** SVG markup. Products are drawn on a 400 × 400 canvas. */
export type Shape = string;

/** The gallery views of one kind of product, main view first. */
export type Illustration = readonly [Shape, ...Shape[]];

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
  opacity = 1,
): Shape {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity = 1,
): Shape {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): Shape {
  return drawEllipse(x, y, radius, radius, fill, opacity);
}

export function drawRing(
  x: number,
  y: number,
  radius: number,
  stroke: string,
  width: number,
  opacity = 1,
): Shape {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function drawPath(pathData: string, fill: string, opacity = 1): Shape {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(
  pathData: string,
  stroke: string,
  width: number,
  opacity = 1,
): Shape {
  return `<path d="${pathData}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function joinShapes(...shapes: Shape[]): Shape {
  return shapes.join('');
}

export function transformShapes(transform: string, ...shapes: Shape[]): Shape {
  return `<g transform="${transform}">${joinShapes(...shapes)}</g>`;
}

/** Draws `shapes` `count` times, each copy offset from the previous by `stepX` and `stepY`. */
export function repeatShapes(
  count: number,
  stepX: number,
  stepY: number,
  ...shapes: Shape[]
): Shape {
  return Array.from({length: count}, (_item, index) =>
    transformShapes(`translate(${index * stepX} ${index * stepY})`, ...shapes),
  ).join('');
}

/** Draws `shapes` and their reflection in the vertical centre line of the product canvas. */
export function mirrorShapes(...shapes: Shape[]): Shape {
  return joinShapes(
    ...shapes,
    transformShapes('matrix(-1 0 0 1 400 0)', ...shapes),
  );
}

export function clipShapes(outline: Shape, ...shapes: Shape[]): Shape {
  const id = outline.replace(/\W/g, '');
  return `<clipPath id="${id}">${outline}</clipPath><g clip-path="url(#${id})">${joinShapes(...shapes)}</g>`;
}

const GRADIENT_END_POINTS = {
  horizontal: 'x2="1" y2="0"',
  vertical: 'x2="0" y2="1"',
  diagonal: 'x2=".7" y2="1"',
};

/** Defines the paint `url(#id)`, with `colours` evenly spaced. */
export function defineGradient(
  id: string,
  direction: keyof typeof GRADIENT_END_POINTS,
  colours: readonly string[],
): Shape {
  const stops = colours.map(
    (colour, index) =>
      `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" ${GRADIENT_END_POINTS[direction]}>${stops.join('')}</linearGradient>`;
}

export function createSvgDocument(
  width: number,
  height: number,
  ...shapes: Shape[]
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${joinShapes(...shapes)}</svg>`;
}
