import type { DOMAttributes } from 'react';

const LONG_PRESS_MS = 500;
// A touch this soon after a scroll may only be meant to stop it.
const COASTING_MS = 200;

let scrolledAt = Number.NEGATIVE_INFINITY;
addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true, passive: true });

/** What a lone finger rests on, until it moves. */
let touched: EventTarget | undefined;
let holding: ReturnType<typeof setTimeout> | undefined;
let held = false;

const letGo = (): void => clearTimeout(holding);

/**
 * A plain tap is answered as the finger lifts, as in a native app: the browser's click comes a frame later, behind five
 * made-up mouse events. Any touch that leaves a doubt waits for that click, as do a mouse, keys and screen readers.
 */
export function tapHandlers(onPress: () => unknown, onLongPress?: () => unknown): DOMAttributes<HTMLElement> {
  return {
    onPointerDown({ button }) {
      letGo();
      held = false;
      if (!onLongPress || button !== 0) return;
      holding = setTimeout(() => {
        held = true;
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onTouchStart({ touches, timeStamp, currentTarget }) {
      touched = touches.length === 1 && timeStamp - scrolledAt > COASTING_MS ? currentTarget : undefined;
    },
    onTouchMove() {
      touched = undefined;
    },
    onTouchEnd(event) {
      const answered = event.cancelable && (held || touched === event.currentTarget);
      touched = undefined;
      if (answered) event.preventDefault();
      if (answered && !held) onPress();
    },
    onClick({ detail: clicks }) {
      if (!held || clicks === 0) onPress();
    },
    ...(onLongPress && {
      onPointerUp: letGo,
      onPointerLeave: letGo,
      onContextMenu: (event) => touched && event.preventDefault(),
    }),
  };
}
