import { execaSync } from 'execa';

/** A PDF's text as Poppler reads it, a page at a time. */
export function pdfPages(bytes) {
  const { stdout } = execaSync('pdftotext', ['-layout', '-', '-'], {
    input: new Uint8Array(bytes),
    stripFinalNewline: false,
  });
  return stdout
    .replace(/[\u200e\u2066-\u2069\u202a-\u202e]/g, '')
    .split('\f')
    .slice(0, -1);
}

export function pdfText(bytes) {
  return pdfPages(bytes).join('\n');
}
