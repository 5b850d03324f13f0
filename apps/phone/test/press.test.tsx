import { render, screen } from '@testing-library/react-native';
import { Button } from '../src/kit/button';
import { List } from '../src/kit/list';
import { lift, press, touch } from './finger';

jest.mock('../src/kit/use-scrolling', () => ({ useScrolling: () => ({}) }));

let done;
beforeEach(() => {
  done = [];
});

const named = (name) => screen.getByRole('button', { name });
const offer = (label, what = label, more = {}) => <Button label={label} onPress={() => done.push(what)} {...more} />;
const listOf = (...names) => <List items={names} keyOf={String} draw={(name) => offer('Done', name)} />;
const rows = () => screen.findAllByRole('button');

test('a double tap acts once, though its second half lands on a new button', () => {
  render(offer('Start Lunch'));
  press(named('Start Lunch'));
  press(named('Start Lunch'), { after: 150 });
  render(offer('Roll'));
  press(named('Roll'), { after: 549 });
  expect(done).toEqual(['Start Lunch']);
  press(named('Roll'), { after: 1 });
  expect(done).toEqual(['Start Lunch', 'Roll']);
});

test('quick taps on two rows both count', async () => {
  render(listOf('Ines', 'Tom'));
  const [ines, tom] = await rows();
  press(ines);
  press(tom, { after: 150, row: 1 });
  expect(done).toEqual(['Ines', 'Tom']);
});

test('+5 counts twice, but not as the second half of a tap on something else', () => {
  render(offer('Close'));
  press(named('Close'));
  screen.rerender(offer('+5', 5, { repeats: true }));
  for (const after of [150, 1000, 150]) press(named('+5'), { after });
  expect(done).toEqual(['Close', 5, 5]);
});

test('a press does nothing when its row is given to another record under the finger', async () => {
  render(listOf('Ines', 'Tom'));
  touch((await rows())[0]);
  screen.rerender(listOf('Noor', 'Tom'));
  for (const row of await rows()) lift(row);
  expect(done).toEqual([]);
});

test('a press never does what its button came to offer under the finger', () => {
  render(offer('Roll'));
  touch(named('Roll'));
  screen.rerender(offer('Cut'));
  lift(named('Cut'));
  expect(done).toEqual([]);

  screen.rerender(offer('Next shot', 'finish 1A'));
  touch(named('Next shot'));
  screen.rerender(offer('Next shot', 'finish 1B'));
  lift(named('Next shot'));
  expect(done).toEqual(['finish 1A']);
});

test('a screen reader presses without touching', () => {
  render(offer('Roll'));
  lift(named('Roll'), { screenReader: true });
  expect(done).toEqual(['Roll']);
});
