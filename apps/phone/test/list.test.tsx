import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../src/kit/button';
import { List } from '../src/kit/list';

jest.mock('../src/kit/use-scrolling', () => ({ useScrolling: () => ({}) }));

test('a press does nothing when its row is given to another record under the finger', async () => {
  const checkIn = jest.fn();
  const listOf = (...names) => (
    <List items={names} keyOf={String} draw={(name) => <Button label={name} onPress={() => checkIn(name)} />} />
  );
  render(listOf('Ines', 'Tom'));
  fireEvent(await screen.findByRole('button', { name: 'Ines' }), 'touchStart');
  screen.rerender(listOf('Noor', 'Tom'));
  const noor = await screen.findByRole('button', { name: 'Noor' });
  for (const event of ['press', 'touchEnd']) fireEvent(noor, event);
  expect(checkIn).not.toHaveBeenCalled();

  for (const event of ['touchStart', 'press', 'touchEnd']) fireEvent(noor, event);
  expect(checkIn.mock.calls).toEqual([['Noor']]);
});
