export interface Point {
  x: number;
  y: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** An axis-aligned rectangle, in pixels. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rotated and possibly bent strip around one line of text, in pixels. `x`, `y` is its center. */
export interface TextRegion extends Point {
  /** The reading direction in radians, clockwise from the x axis. */
  angle: number;
  length: number;
  height: number;
  /** At distance d along the strip, its center line is `curvature * d ** 2` below the axis. */
  curvature: number;
}

export function isVertical(region: TextRegion): boolean {
  return Math.abs(Math.cos(region.angle)) < 0.5;
}

/** Returns `point` relative to the region's center: x along the text, y below it. */
export function toRegionCoordinates(region: Point & { angle: number }, point: Point): Point {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const [deltaX, deltaY] = [point.x - region.x, point.y - region.y];
  return { x: deltaX * cos + deltaY * sin, y: deltaY * cos - deltaX * sin };
}

export function containsPoint(region: TextRegion, point: Point): boolean {
  const { x, y } = toRegionCoordinates(region, point);
  return Math.abs(x) <= region.length / 2 && Math.abs(y) <= region.height / 2;
}

/** Whether `part` lies on the center line of `region`, and not merely in its margin. */
export function containsRegion(region: TextRegion, part: TextRegion): boolean {
  return (
    containsPoint(region, part) && Math.abs(toRegionCoordinates(region, part).y) <= part.height / 2
  );
}

function getRegionBox({ x, y, angle, length, height }: TextRegion): Box {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const center = { left: x, top: y, right: x, bottom: y };
  return padBox(center, (length * cos + height * sin) / 2, (length * sin + height * cos) / 2);
}

export function getBoundingBox(regions: TextRegion[]): Box {
  const boxes = regions.map(getRegionBox);
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

export function getImageBox({ width, height }: ImageSize): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function padBox(box: Box, paddingX: number, paddingY: number): Box {
  return {
    left: box.left - paddingX,
    top: box.top - paddingY,
    right: box.right + paddingX,
    bottom: box.bottom + paddingY,
  };
}

/** Rounds `box` to whole pixels inside an image. */
export function clampBox(box: Box, image: ImageSize): Box {
  return {
    left: Math.max(0, Math.floor(box.left)),
    top: Math.max(0, Math.floor(box.top)),
    right: Math.min(image.width, Math.ceil(box.right)),
    bottom: Math.min(image.height, Math.ceil(box.bottom)),
  };
}
