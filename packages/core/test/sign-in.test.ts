import { signInAddress } from '@shootday/core';
import { expect, test } from 'vitest';

test('the sign-in field takes an email or a phone', () => {
  expect([' Ira@Example.test ', '(213) 555-0100'].map(signInAddress)).toEqual([
    { email: 'ira@example.test' },
    { phone: '(213) 555-0100' },
  ]);
});

test.each([
  ['ira@example', 'Email must be an email address, such as name@example.com.'],
  ['213 555 O100', 'Type your phone number in digits, such as +1 213 555 0100.'],
  ['+44 7700 900#12', 'Type your phone number in digits, such as +1 213 555 0100.'],
  ['Ira Bell', 'Type your email address or your phone number.'],
  ['ira2.example.test', 'Type your email address or your phone number.'],
  ['--', 'Type your email address or your phone number.'],
  [' ', 'Type your email address or your phone number.'],
])('"%s" is answered in its own terms', (typed, message) => {
  expect(() => signInAddress(typed)).toThrow(message);
});
