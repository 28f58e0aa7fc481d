/** A vertical extent in the coordinates of a scroll view's content. */
interface Extent {
  top: number;
  height: number;
}

/** Leaves room for the hint or error below a field. */
const FIELD_CLEARANCE = 32;

/** Returns the scroll offset that reveals the end of `field`, or null if the keyboard covers none of it. */
export function getRevealOffset(field: Extent, viewport: Extent): number | null {
  const offset = field.top + field.height + FIELD_CLEARANCE - viewport.height;
  return offset > viewport.top ? offset : null;
}
