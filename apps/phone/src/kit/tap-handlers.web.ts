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

/** The button that a press began on. The browser sends a finger's click to whatever is under it as it lifts. */
let began: EventTarget | undefined;
const forgetPress = (): void => {
  began = undefined;
};
addEventListener('pointerdown', forgetPress, { capture: true });
for (const end of ['click', 'pointercancel']) addEventListener(end, forgetPress);
// A key typed in a search gives the row under a resting finger to someone else.
addEventListener('input', ({ target }) => {
  touched = undefined;
  if (began && target) began = target;
});

const letGo = (): void => clearTimeout(holding);

/**
 * A plain tap is answered as the finger lifts, as in a native app: the browser's click comes a frame later, behind five
 * made-up mouse events. Any touch that leaves a doubt waits for that click, as do a mouse, keys and screen readers.
 */
export function tapHandlers(onPress: () => unknown, onLongPress?: () => unknown): DOMAttributes<HTMLElement> {
  return {
    onPointerDown({ button, currentTarget }) {
      began = currentTarget;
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
      if (!answered) return;
      event.preventDefault();
      forgetPress();
      if (!held) onPress();
    },
    onClick({ detail: clicks, currentTarget }) {
      const strayed = began !== undefined && began !== currentTarget;
      if (clicks === 0 || !(held || strayed)) onPress();
    },
    ...(onLongPress && {
      onPointerUp: letGo,
      onPointerLeave: letGo,
      onContextMenu: (event) => touched && event.preventDefault(),
    }),
  };
}
