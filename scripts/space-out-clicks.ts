/// <reference lib="dom" />

/** The apps ignore the second half of a double tap. Each click is stamped a second after the last, as a person's is. */
export function spaceOutClicks(): void {
  let value = 0;
  const page = Object.assign(window, { msBetweenClicks: 1000 });
  addEventListener(
    'click',
    (click) => {
      value += page.msBetweenClicks;
      Object.defineProperty(click, 'timeStamp', { value });
    },
    { capture: true },
  );
}
