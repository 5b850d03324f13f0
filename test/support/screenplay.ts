import { pdf } from './documents';

/** A screenplay to import, a scene to a page. A scene is `[number, heading, speakers, line]`. */
export function screenplayPdf(scenes) {
  const pages = scenes.map(([number, heading, speakers, line]) => [
    [54, 72, number],
    [108, 72, heading],
    [540, 72, number],
    ...(line ? [[108, 96, 'The tide is turning, and nobody has packed.']] : []),
    ...Array.from({ length: line ? 17 : 0 }, (_, turn) => [
      [266, 120 + turn * 36, speakers[turn % speakers.length]],
      [180, 132 + turn * 36, line],
    ]).flat(),
  ]);
  return { name: 'script.pdf', mimeType: 'application/pdf', buffer: pdf(...pages) };
}
