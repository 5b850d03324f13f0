// Run it after changing apps/phone/public/icon.svg. Phones take their icons only as PNGs.
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

const icon = await readFile('apps/phone/public/icon.svg', 'utf8');
const square = icon.replace(' rx="14"', '');
// Android crops an adaptive icon to its middle two thirds.
const mark = icon.replace(/<rect[^>]*>/, '').replace('0 0 64 64', '-12 -14 88 88');
const draw = (svg: string, size: number): sharp.Sharp => sharp(Buffer.from(svg), { density: 1200 }).resize(size);

await mkdir('apps/phone/assets', { recursive: true });
await draw(square, 1024).removeAlpha().toFile('apps/phone/assets/icon.png');
await draw(square, 180).removeAlpha().toFile('apps/phone/public/home-screen.png');
await draw(mark, 1024).toFile('apps/phone/assets/mark.png');
