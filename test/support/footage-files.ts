import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { execa } from 'execa';

const SILENCE = ['-f', 'lavfi', '-i', 'anullsrc=r=48000:cl=mono'];

async function ffmpeg(path, seconds, ...options) {
  await mkdir(dirname(path), { recursive: true });
  await execa('ffmpeg', ['-v', 'error', '-y', ...options.flat(), '-t', String(seconds), path]);
}

/** A MOV, MP4 or MXF, by the path's ending. */
export function makeClip(path, { seconds, stamp, rate = '25', timecode, reel, large = false }) {
  return ffmpeg(
    path,
    seconds,
    [
      '-f',
      'lavfi',
      '-i',
      large ? `color=gray:s=640x360:r=${rate},noise=alls=60:allf=t` : `color=s=64x48:r=${rate}`,
      ...SILENCE,
    ],
    /mp4$/i.test(path) ? ['-c:v', 'mpeg4', '-c:a', 'aac'] : ['-c:v', 'mpeg2video', '-q:v', '2', '-c:a', 'pcm_s16le'],
    ['-timecode', timecode, '-metadata', `creation_time=${stamp}`],
    reel ? ['-metadata:s:v:0', `reel_name=${reel}`] : [],
  );
}

/** A broadcast WAV. ffmpeg writes no iXML, so that chunk is added after the sound. */
export async function makeWav(path, { seconds, date, time, ixml }) {
  const samples = time.split(':').reduce((total, part) => total * 60 + Number(part), 0) * 48_000;
  const fields = [`origination_date=${date}`, `origination_time=${time}`, `time_reference=${samples}`];
  await ffmpeg(path, seconds, SILENCE, ['-write_bext', '1'], ...fields.map((field) => ['-metadata', field]));
  const xml = Buffer.from(`<?xml version="1.0"?><BWFXML>${ixml}</BWFXML>`.padEnd(1000));
  const wav = Buffer.concat([await readFile(path), Buffer.from('iXML....'), xml]);
  wav.writeUInt32LE(xml.length, wav.length - xml.length - 4);
  wav.writeUInt32LE(wav.length - 8, 4);
  await writeFile(path, wav);
}

/** Drags folders from the disk onto an element, as a file manager would. */
export async function dropFolders(target, files) {
  const { x, y } = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await session.send('Input.dispatchDragEvent', {
      type,
      x: x + 5,
      y: y + 5,
      data: { items: [], files, dragOperationsMask: 1 },
    });
}
