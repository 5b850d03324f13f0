import { fireEvent } from '@testing-library/react-native';

let clock = 0;

export const touch = (control) => fireEvent(control, 'touchStart');

/** Lifts the finger, `after` ms since it last did. Jest lays nothing out, so `row` says where the control is. */
export function lift(control, { after = 1000, row = 0, screenReader = false } = {}) {
  clock += after;
  fireEvent.press(control, {
    timeStamp: clock,
    nativeEvent: screenReader ? {} : { changedTouches: [{}] },
    currentTarget: { getBoundingClientRect: () => ({ left: 0, right: 390, top: 60 * row, bottom: 60 * (row + 1) }) },
  });
}

export function press(control, options) {
  touch(control);
  lift(control, options);
}
