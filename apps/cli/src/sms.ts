import { androidGateway, type SmsProvider, TEXT_EVENTS_PATH, twilio } from '@shootday/server';
import { isPublic } from './network';
import { isTwilio, type Settings } from './settings';

export function smsProvider({
  SMS_URL: url,
  SMS_FROM = '',
  SMS_SIGNING_KEY,
  PUBLIC_URL = '',
}: Settings): SmsProvider | undefined {
  if (!url) return undefined;
  const eventsUrl = PUBLIC_URL + TEXT_EVENTS_PATH;
  // Twilio refuses a text whose report it could not post, and the gateway posts only over HTTPS.
  return isTwilio(url)
    ? twilio({ url, from: SMS_FROM, ...(isPublic(PUBLIC_URL) && { eventsUrl }) })
    : androidGateway({ url, signingKey: SMS_SIGNING_KEY, ...(PUBLIC_URL.startsWith('https:') && { eventsUrl }) });
}
