const DOUBLE_PRESS_MS = 700;
// Neighbours share an edge, which rounding can turn into a sliver of overlap.
const MIN_OVERLAP = 2;

type Area = Record<'left' | 'top' | 'right' | 'bottom', number>;

export interface Press {
  /** The event's own time, which is right even when the first press has kept the app busy. */
  at: number;
  /** Where the control is on the screen. */
  area: Area;
  /** Names a control that is meant to be pressed again and again, such as +5. */
  repeats?: unknown;
}

const overlap = (a: Area, b: Area): boolean =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) >= MIN_OVERLAP &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >= MIN_OVERLAP;

/**
 * Makes a double tap or click act once. It goes by place on the screen, because the second half often lands on another
 * control: the next row, a new button, or a sheet that has just opened.
 */
export class PressGuard {
  private last: Press | undefined;

  admits(press: Press): boolean {
    const { last } = this;
    // A screen reader's presses and a finger's may be timed by different clocks.
    const double = last && Math.abs(press.at - last.at) < DOUBLE_PRESS_MS && overlap(press.area, last.area);
    if (double && (press.repeats === undefined || press.repeats !== last.repeats)) return false;
    this.last = press;
    return true;
  }

  reset(): void {
    this.last = undefined;
  }
}
