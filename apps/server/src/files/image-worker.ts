// A process for one large image, from stdin to stdout. It writes nothing for a broken one.
import { buffer } from 'node:stream/consumers';
import 'sharp';
import { shrinkImage } from './shrink-image';

process.stdout.write(await shrinkImage(await buffer(process.stdin)).catch(() => ''));
