import { clockIn, isTimeZone } from '@shootday/core';
import { serverAddress } from '../src/members/server-address';

test.each([
  ['America/Los_Angeles', '2026-10-14T14:00Z', '07:00'],
  ['America/New_York', '2027-03-14T07:30Z', '03:30'],
  ['America/Coyhaique', '2027-07-07T12:00Z', '09:00'],
  ['America/St_Johns', '2027-01-07T12:00Z', '08:30'],
  ['Asia/Kathmandu', '2027-01-07T12:00Z', '17:45'],
  ['Asia/Calcutta', '2027-01-07T12:00Z', '17:30'],
  ['Europe/London', '2027-01-07T12:00Z', '12:00'],
  ['UTC', '2027-01-07T12:00Z', '12:00'],
])('with the time zone data that a phone carries, %s at %s reads %s', (timeZone, instant, clock) => {
  expect([isTimeZone(timeZone), clockIn(instant, timeZone)]).toEqual([true, clock]);
});

test.each([
  [' Shoots.Example.com ', 'https://shoots.example.com'],
  ['192.168.1.20:4700', 'http://192.168.1.20:4700'],
  ['https://shoots.example.com/app/sign-in#email=a%40b.test', 'https://shoots.example.com'],
])('the server address %j means %s', (typed, address) => {
  expect(serverAddress(typed)).toBe(address);
});
