import { rotatePoint, subtractPoints, type Point } from './points';
import { averageAngles } from './statistics';
import type { TextBox } from './textBox';

/** Two boxes share a row if their centers are offset by less than this many box heights. */
const MAX_ROW_OFFSET = 0.5;
/** A box at a steeper angle to the page, such as a note in the margin, does not affect slopes. */
const MAX_SLOPE_RADIANS = Math.PI / 8;

/** A box in page coordinates, where text runs along the x axis. */
interface Cell<Box extends TextBox> {
  box: Box;
  center: Point;
  /** The direction of the surrounding text, relative to the page. */
  slope: number;
}

interface Row<Box extends TextBox> {
  first: Cell<Box>;
  last: Cell<Box>;
  boxes: Box[];
}

/** Perspective and creases vary the slope across a photo. Long, close lines show it best. */
function estimateLocalAngle(target: TextBox, boxes: TextBox[]): number {
  const samples = boxes.map(box => {
    const offset = rotatePoint(subtractPoints(box.center, target.center), -target.angle);
    const weight = box.width ** 2 / (offset.y ** 2 + (2 * target.height) ** 2);
    return { angle: box.angle, weight };
  });
  return averageAngles(samples);
}

function toCells<Box extends TextBox>(boxes: Box[]): Cell<Box>[] {
  const pageAngle = averageAngles(boxes.map(box => ({ angle: box.angle, weight: box.width })));
  const levelBoxes = boxes.filter(
    box => Math.cos(box.angle - pageAngle) > Math.cos(MAX_SLOPE_RADIANS),
  );
  return boxes.map(box => ({
    box,
    center: rotatePoint(box.center, -pageAngle),
    slope: estimateLocalAngle(box, levelBoxes) - pageAngle,
  }));
}

/** Returns how far `right` is off the line of `left`, in box heights. Infinity if they overlap. */
function measureRowOffset(left: Cell<TextBox>, right: Cell<TextBox>): number {
  const distance = subtractPoints(right.center, left.center);
  const meanHeight = (left.box.height + right.box.height) / 2;
  const gap = distance.x - (left.box.width + right.box.width) / 2;
  if (gap < -meanHeight) return Infinity;

  const offset = (rotatePoint(distance, -left.slope).y + rotatePoint(distance, -right.slope).y) / 2;
  return Math.abs(offset) / meanHeight;
}

function findClosestRow<Box extends TextBox>(rows: Row<Box>[], cell: Cell<Box>) {
  return rows
    .map(row => ({ row, offset: measureRowOffset(row.last, cell) }))
    .filter(({ offset }) => offset < MAX_ROW_OFFSET)
    .sort((first, second) => first.offset - second.offset)[0]?.row;
}

/** Returns rows from top to bottom, each from left to right, so a label stays with its amount. */
export function groupIntoRows<Box extends TextBox>(boxes: Box[]): Box[][] {
  const rows: Row<Box>[] = [];
  for (const cell of toCells(boxes).sort((first, second) => first.center.x - second.center.x)) {
    const row = findClosestRow(rows, cell);
    if (row) {
      row.boxes.push(cell.box);
      row.last = cell;
    } else {
      rows.push({ first: cell, last: cell, boxes: [cell.box] });
    }
  }
  return rows
    .sort((upper, lower) => upper.first.center.y - lower.first.center.y)
    .map(row => row.boxes);
}
