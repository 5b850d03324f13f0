/** Returned and not thrown, since an error loses its fields on the way between threads. */
export interface SmtpError {
  message: string;
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// Enhanced status codes (RFC 3463): a bad or full mailbox, a domain that takes no mail, or a message too large.
const LASTING_STATUS = /^5\.(1\.([1-46]|10)|2\.[1-3]|3\.4|4\.[14]|6\.\d+)$/;
const ABOUT_THE_ACCOUNT =
  /sender|sending|submission|relay(?! recipient)|authenticat|daily|hourly|rate.?limit|too many/i;

/**
 * Whether the fault lies with this recipient or this message, so that trying again cannot help. Providers answer a
 * spent quota, a wrong password or a wrong sender with 5xx too, and that mail should wait until it is put right.
 */
export function isPermanent({ command, response = '', responseCode = 0 }: SmtpError): boolean {
  if (responseCode < 550 || (command !== 'RCPT TO' && command !== 'DATA')) return false;
  if (ABOUT_THE_ACCOUNT.test(response.replace(/\S+@\S+/g, ''))) return false;
  const [, status] = /^\d{3}[ -](5\.[1-46-7]\.\d+)/.exec(response) ?? [];
  if (status) return LASTING_STATUS.test(status);
  return command === 'DATA' ? responseCode === 552 : responseCode !== 553;
}
