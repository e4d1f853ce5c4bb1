import { sumOf } from '@/services/platform/sums';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How far from square the worst rectangle of a row is, when laid along a side of this length. */
function worstRatio(largest: number, smallest: number, rowArea: number, side: number): number {
  const thicknessSquared = (rowArea / side) ** 2;
  return Math.max(largest / thicknessSquared, thicknessSquared / smallest);
}

/** A squarified treemap. The weights are positive and sorted, largest first. */
export function squarify(weights: number[], width: number, height: number): Rectangle[] {
  const scale = (width * height) / sumOf(weights, weight => weight);
  const areas = weights.map(weight => weight * scale);
  const rectangles: Rectangle[] = [];
  let x = 0;
  let y = 0;

  for (let start = 0, end = 1; start < areas.length; start = end++) {
    const isColumn = width - x >= height - y;
    // Rounding can leave nothing of the side for a last speck.
    const side = Math.max(isColumn ? height - y : width - x, Number.EPSILON);
    let rowArea = areas[start];
    while (
      end < areas.length &&
      worstRatio(areas[start], areas[end], rowArea + areas[end], side) <=
        worstRatio(areas[start], areas[end - 1], rowArea, side)
    ) {
      rowArea += areas[end++];
    }

    const thickness = rowArea / side;
    let along = isColumn ? y : x;
    for (const area of areas.slice(start, end)) {
      const length = area / thickness;
      rectangles.push(
        isColumn
          ? { x, y: along, width: thickness, height: length }
          : { x: along, y, width: length, height: thickness }
      );
      along += length;
    }
    if (isColumn) x += thickness;
    else y += thickness;
  }
  return rectangles;
}
