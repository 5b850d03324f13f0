import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execaSync } from 'execa';
import sharp from 'sharp';

export const sha256 = (content) => createHash('sha256').update(content).digest('hex');
export const dataUri = (bytes, type = 'image/png') => `data:${type};base64,${bytes.toString('base64')}`;

const drawn = (shapes) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200">${shapes}</svg>`))
    .png()
    .toBuffer();

/** Each `hand` gives different bytes. */
export const signature = (hand = 0) =>
  drawn(
    `<path d="M 30 ${120 + hand} C 90 0 120 220 180 90 S 300 180 370 60" fill="none" stroke="#000" stroke-width="3"/>`,
  );

export const NOT_SIGNATURES = {
  'a transparent PNG': () => drawn(''),
  'a white PNG': () => drawn('<rect width="400" height="200" fill="#fff"/>'),
  'one dot': () => drawn('<circle cx="200" cy="100" r="3"/>'),
  'one large dot': () => drawn('<circle cx="200" cy="100" r="25"/>'),
  'an all-black image': () => drawn('<rect width="400" height="200"/>'),
  'half a PNG': async () => (await signature()).subarray(0, 900),
};

/** As a phone held upright writes it: lying on its side, with a tag that says so and where it was. */
export function sidewaysPhoto(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: '#468' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '34/1 3/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export const fileRef = (bytes, contentType = 'image/png') => ({
  sha256: sha256(bytes),
  contentType,
  size: bytes.length,
});

/** Uploads through the API alone, and returns what an action names the file by. */
export async function upload(site, bytes, contentType = 'image/png') {
  const file = fileRef(bytes, contentType);
  const { url } = (await site.call('ad', 'POST', '/uploads', file)).body;
  await fetch(site.url + url, { method: 'PUT', headers: { 'content-type': contentType }, body: bytes });
  return file;
}

/** The bytes that a route answers with, or that the signed URL in its answer leads to. */
export async function download(site, who, path, body) {
  const headers = {
    authorization: `Bearer ${(await site.session(who)).token}`,
    ...(body && { 'content-type': 'application/json' }),
  };
  let reply = await fetch(site.url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) });
  if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
  if (reply.headers.get('content-type').includes('json')) reply = await fetch(site.url + (await reply.json()).url);
  return Buffer.from(await reply.arrayBuffer());
}

function inFolderWith(pdf, work) {
  const cwd = mkdtempSync(join(tmpdir(), 'shootday-pdf-'));
  try {
    writeFileSync(join(cwd, 'file.pdf'), pdf);
    return work(cwd);
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** What Poppler says of a PDF's seal. */
export const pdfSeal = (pdf) =>
  inFolderWith(pdf, (cwd) => execaSync('pdfsig', ['-nocert', 'file.pdf'], { cwd, reject: false }).stdout);

/** A PDF's pictures as `[width, height]`, without their masks, and the files of those that are JPEGs. */
export const pdfImages = (pdf) =>
  inFolderWith(pdf, (cwd) => {
    const list = execaSync('pdfimages', ['-list', 'file.pdf'], { cwd }).stdout;
    execaSync('pdfimages', ['-j', 'file.pdf', 'image'], { cwd });
    return {
      sizes: [...list.matchAll(/ image +(\d+) +(\d+) +\w+ +\d/g)].map(([, width, height]) => [
        Number(width),
        Number(height),
      ]),
      jpegs: readdirSync(cwd).flatMap((name) => (name.endsWith('.jpg') ? [readFileSync(join(cwd, name))] : [])),
    };
  });

/** Draws with a real touch through these points, given as shares of the pad's width and height. */
export async function drawOn(
  pad,
  points = [
    [0.1, 0.7],
    [0.3, 0.2],
    [0.5, 0.8],
    [0.9, 0.3],
  ],
) {
  await pad.evaluate((canvas) => canvas.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await pad.boundingBox();
  const finger = await pad.page().context().newCDPSession(pad.page());
  for (const [index, [across, down]] of points.entries())
    await finger.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + across * width, y: y + down * height }],
    });
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await finger.detach();
  return { moved: (await pad.boundingBox()).y - y };
}

/** The address in the QR code that a page is showing. */
export async function shownLink(page) {
  const code = page.getByRole('img', { name: /^QR code for http/ });
  return ((await code.getAttribute('aria-label')) ?? (await code.getAttribute('alt'))).replace('QR code for ', '');
}
