import { describeIssue, oneOf } from '@shootday/core';
import { type LookUpServices, PUBLIC_LOOK_UP_SERVICES } from '@shootday/server';
import { z } from 'zod';
import { isPublic } from './network';

const SMS_URL_SHAPE = 'must look like https://ACCOUNT:TOKEN@api.twilio.com';

/** Only Twilio's account ids look like this. Any other user is the gateway app's. */
export const isTwilio = (smsUrl: string): boolean => /^https?:\/\/AC[0-9a-f]{32}:/i.test(smsUrl);

const serviceUrl = (example: string): z.ZodType<string | undefined> =>
  z
    .url({ protocol: /^https?$/, abort: true, error: `must look like ${example}` })
    .regex(/^[^?#@]*$/, `must look like ${example}`)
    .transform((url) => url.replace(/\/$/, ''))
    .optional();

const Settings = z
  .object({
    MONGODB_URL: z
      .string()
      .regex(/^mongodb(\+srv)?:\/\//, 'must start with mongodb:// or mongodb+srv://')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@mail.example.com' })
      .optional(),
    MAIL_FROM: z.string().includes('@', { error: 'must hold an email address' }).optional(),
    IMAP_URL: z
      .url({ protocol: /^imaps?$/, error: 'must look like imaps://user:password@mail.example.com' })
      .optional(),
    PUBLIC_URL: z
      .string()
      .regex(/^https?:\/\/[^/?#\s]+\/?$/, 'must look like https://shoots.example.com, with no path')
      .transform((url) => url.replace(/\/$/, ''))
      .optional(),
    SMS_URL: z
      .url({ protocol: /^https?$/, abort: true, error: SMS_URL_SHAPE })
      .regex(/\/\/[^/:]+:[^/]+@/, SMS_URL_SHAPE)
      .refine(
        (url) => url.startsWith('https:') || !isPublic(url),
        'must start with https://, unless it is on your own network',
      )
      .refine(
        (url) => isTwilio(url) || !url.includes('twilio.com'),
        'must have the account’s SID, which starts with AC',
      )
      .optional(),
    SMS_FROM: z.string().optional(),
    SMS_SIGNING_KEY: z.string().optional(),
    SMS_DAILY_CAP: z.string().regex(/^\d+$/, 'must be a whole number').transform(Number).optional(),
    WEATHER_URL: serviceUrl(PUBLIC_LOOK_UP_SERVICES.weatherUrl),
    PLACES_URL: serviceUrl(PUBLIC_LOOK_UP_SERVICES.placesUrl),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    LOG_LEVEL: oneOf(['error', 'warn', 'info', 'debug']).default('warn'),
  })
  .superRefine(({ SMTP_URL, MAIL_FROM, SMS_URL = '', SMS_FROM, PUBLIC_URL }, context) => {
    const missing = (name: string, why: string): void =>
      context.addIssue({ code: 'custom', path: [name], message: `is required with ${why}` });
    if (SMTP_URL && !MAIL_FROM) missing('MAIL_FROM', 'SMTP_URL');
    if (SMTP_URL && !PUBLIC_URL) missing('PUBLIC_URL', 'SMTP_URL, for the links in mail');
    if (isTwilio(SMS_URL) && !SMS_FROM) missing('SMS_FROM', 'Twilio');
    if (SMS_URL && !PUBLIC_URL) missing('PUBLIC_URL', 'SMS_URL, for the links in texts');
  });

export type Settings = z.infer<typeof Settings>;

export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  // Compose files and hosting panels leave unset variables empty.
  const parsed = Settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success)
    throw new Error(parsed.error.issues.map((issue) => describeIssue(issue, String(issue.path[0]))).join('\n'));
  return parsed.data;
}

export function lookUpServices({ WEATHER_URL, PLACES_URL }: Settings, usual: LookUpServices): LookUpServices {
  return { ...(WEATHER_URL ? { weatherUrl: WEATHER_URL } : usual), placesUrl: PLACES_URL ?? usual.placesUrl };
}
