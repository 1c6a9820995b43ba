/** A rectangle on the screen, in CSS pixels. */
export type Box = Pick<DOMRect, 'left' | 'top' | 'right' | 'bottom'>;

/** Allows for a subscript or another font, but not for a second line. */
const MAX_THICKNESS_RATIO = 1.4;
/** A gap of more line thicknesses than this separates two columns. */
const MAX_GAP_RATIO = 2;

/** The lines of a rotated page are vertical, so this is the shorter side and not the height. */
function getThickness({ left, top, right, bottom }: Box): number {
  return Math.min(right - left, bottom - top);
}

function getLength({ left, top, right, bottom }: Box): number {
  return Math.max(right - left, bottom - top);
}

/** Returns null when the two boxes are not on one line. */
function joinBoxes(first: Box, second: Box): Box | null {
  const union = {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
  const lineThickness = Math.max(getThickness(first), getThickness(second));
  const gap = getLength(union) - getLength(first) - getLength(second);
  const isAligned = getThickness(union) <= lineThickness * MAX_THICKNESS_RATIO;
  return isAligned && gap <= lineThickness * MAX_GAP_RATIO ? union : null;
}

/** Joins the consecutive `boxes` of each line of text. */
export function mergeLineBoxes(boxes: Box[]): Box[] {
  const lines: Box[] = [];
  for (const box of boxes) {
    const lastLine = lines.at(-1);
    const joinedLine = lastLine && joinBoxes(lastLine, box);
    if (joinedLine) lines.pop();
    lines.push(joinedLine ?? box);
  }
  return lines;
}
