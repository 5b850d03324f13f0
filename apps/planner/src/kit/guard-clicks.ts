import { PressGuard } from '@shootday/client';

const CONTROLS = 'button, a, summary, input[type=checkbox], input[type=radio], [role=option]';

/** Makes a double click on any control act once. A button whose every click counts says `data-repeats`. */
export function guardClicks(): void {
  const guard = new PressGuard();
  function check(event: MouseEvent): void {
    const control = event.target instanceof Element && event.target.closest(CONTROLS);
    if (!control) return;
    const repeats = control.hasAttribute('data-repeats') ? control : undefined;
    if (guard.admits({ at: event.timeStamp, area: control.getBoundingClientRect(), repeats })) return;
    event.preventDefault();
    event.stopPropagation();
  }
  addEventListener('click', check, { capture: true });
  // After more typing, a second Enter is a new submit and not a double click.
  addEventListener('beforeinput', () => guard.reset(), { capture: true });
}
