import { reelIn } from '@shootday/core';

const READABLE = /\.(mov|mp4|mxf|wav|bwf)$/i;
const OTHER_FOOTAGE = /\.(r3d|braw|crm|ari|arx|nev|mts|m2ts|avi|insv|mp3|aiff?)$/i;
/** What an operating system leaves on a card, and a camera's or recorder's proxies and bin. */
const NOT_FOOTAGE = /^(\..*|\$RECYCLE\.BIN|prox(y|ies)|sub|thmbnl|trash)$/i;
/** The first of the folders that a camera makes on its card. */
const MAKERS_FOLDER = /^(DCIM|PRIVATE|XDROOT|M4ROOT|PXROOT|CONTENTS|CLIPS?\d*|AVCHD|PANA_GRP)$/i;
const NAMES_A_CAMERA = /^(?:([A-Z])_?\d{3,4}(?![\d.]).*|([A-Z])(?:[\s_-]*cam(?:era)?)?|cam(?:era)?[\s_-]*([A-Z]))$/i;

/** Whether a file on a card is footage, and whether it can be read. */
export function footageKind(path: string): 'readable' | 'unreadable' | undefined {
  if (path.split('/').some((part) => NOT_FOOTAGE.test(part))) return undefined;
  return READABLE.test(path) ? 'readable' : OTHER_FOOTAGE.test(path) ? 'unreadable' : undefined;
}

/** A guess from the file's name and its folders, which a person can correct. */
export function cardAndCamera(path: string, sound: boolean): { card?: string; camera: string } {
  const parts = path.split('/');
  const name = parts.pop() ?? '';
  // RED and Zoom give each recording a folder of its own.
  const inside = parts.findIndex((part) => MAKERS_FOLDER.test(part) || /\.(RDC|TAKE)$/i.test(part));
  const folders = inside < 0 ? parts : parts.slice(0, inside);
  const letters = folders.flatMap((folder) => NAMES_A_CAMERA.exec(folder)?.slice(1).find(Boolean) ?? []);
  const reel = reelIn(name);
  const letter = reel?.[0] ?? letters.at(-1)?.toUpperCase();
  return {
    card: reel ?? folders.at(-1),
    camera: sound ? 'Sound' : (letter ?? (folders.slice(-2).join('/') || 'Camera')),
  };
}
