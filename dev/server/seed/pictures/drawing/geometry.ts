export type Point = readonly [x: number, y: number];

/** Metres: x points right, y up and z towards the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** A repeatable pseudo-random value in [0, 1). */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function rotatePoint([x, y]: Point, degrees: number): Point {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function createRectangle(
  centreX: number,
  bottom: number,
  width: number,
  height: number,
): Point[] {
  const [left, right, top] = [centreX - width / 2, centreX + width / 2, bottom + height];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

export function createCircle(
  [centreX, centreY]: Point,
  radius: number,
  vertexCount: number,
): Point[] {
  return createRange(vertexCount).map((index) => {
    const [x, y] = rotatePoint([radius, 0], (index * 360) / vertexCount);
    return [centreX + x, centreY + y];
  });
}

/** Centred on the origin. */
export function createRoundedRectangle(width: number, height: number, radius: number): Point[] {
  const cornerCentres = createRectangle(
    0,
    radius - height / 2,
    width - 2 * radius,
    height - 2 * radius,
  );
  return cornerCentres.flatMap(([centreX, centreY], cornerIndex) =>
    createRange(7).map((step): Point => {
      const [x, y] = rotatePoint([-radius, 0], cornerIndex * 90 + step * 15);
      return [centreX + x, centreY + y];
    }),
  );
}

function getCrossProduct(origin: Point, first: Point, second: Point): number {
  return (
    (first[0] - origin[0]) * (second[1] - origin[1]) -
    (first[1] - origin[1]) * (second[0] - origin[0])
  );
}

function getHalfHull(sortedPoints: Point[]): Point[] {
  const hull: Point[] = [];
  const isConcave = (next: Point): boolean => {
    const previous = hull.at(-2);
    const last = hull.at(-1);
    return (
      previous !== undefined && last !== undefined && getCrossProduct(previous, last, next) <= 0
    );
  };
  for (const point of sortedPoints) {
    while (isConcave(point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** Andrew's monotone chain algorithm. */
export function getConvexHull(points: Point[]): Point[] {
  const sortedPoints = points.toSorted(
    (first, second) => first[0] - second[0] || first[1] - second[1],
  );
  return [...getHalfHull(sortedPoints), ...getHalfHull(sortedPoints.toReversed())];
}
