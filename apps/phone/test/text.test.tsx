import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Text } from '../src/kit/text';

test('a sentence that starts with a right-to-left name runs from the left', () => {
  const name = 'דנה';
  render(<Text>{name} is late</Text>);
  const mark = Platform.OS === 'android' ? '\u200e' : '';
  expect(screen.getByText(`${mark}${name} is late`)).toHaveStyle({ writingDirection: 'ltr' });
});
