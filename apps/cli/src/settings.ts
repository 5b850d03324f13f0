import { describeIssue, oneOf } from '@shootday/core';
import { z } from 'zod';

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
    EXPO_ACCESS_TOKEN: z.string().optional(),
    LOG_LEVEL: oneOf(['error', 'warn', 'info', 'debug']).default('warn'),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is required with SMTP_URL',
  })
  .refine(({ SMTP_URL, PUBLIC_URL }) => !SMTP_URL || PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'is required with SMTP_URL, for the links in mail',
  });

export type Settings = z.infer<typeof Settings>;

export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  // Compose files and hosting panels leave unset variables empty.
  const parsed = Settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success)
    throw new Error(parsed.error.issues.map((issue) => describeIssue(issue, String(issue.path[0]))).join('\n'));
  return parsed.data;
}
