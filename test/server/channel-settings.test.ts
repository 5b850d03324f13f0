import { expect, test } from 'vitest';
import { readSettings } from '../../apps/cli/src/settings';
import { ACCOUNT } from '../support/sms-providers';

const TWILIO = {
  SMS_URL: `https://${ACCOUNT}:token@sms.example.test`,
  SMS_FROM: '+12135550199',
  PUBLIC_URL: 'https://a.example.test',
};

test.for([
  [{ SMS_FROM: '' }, 'SMS_FROM is required'],
  [{ PUBLIC_URL: '' }, 'PUBLIC_URL is required'],
  [{ SMS_URL: 'twilio' }, 'must look like'],
  [{ SMS_URL: 'https://sms.example.test' }, 'must look like'],
  [{ SMS_URL: 'http://user:password@sms.example.test' }, 'must start with https://'],
  [{ SMS_DAILY_CAP: 'lots' }, 'must be a whole number'],
  [{ IMAP_URL: 'mail.example.test' }, 'must look like imaps://'],
])('%o is refused at start', ([wrong, message]) => {
  expect(() => readSettings({ ...TWILIO, ...wrong })).toThrow(message);
});

test('a gateway phone on the same network needs neither HTTPS nor a sender', () => {
  const SMS_URL = 'http://sms:password@192.168.1.20:8080';
  expect(readSettings({ ...TWILIO, SMS_URL, SMS_FROM: '', SMS_DAILY_CAP: '50' })).toMatchObject({
    SMS_URL,
    SMS_DAILY_CAP: 50,
  });
});
