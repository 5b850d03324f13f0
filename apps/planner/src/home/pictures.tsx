import type { ReactNode } from 'react';

type Box = [x: number, y: number, width: number, height?: number, fill?: string];

const PAPER: Box = [0, 0, 100, 130, '#ffffff'];

/** A box with no height is a line of text. */
function Drawing({ boxes }: { boxes: readonly Box[] }): ReactNode {
  return (
    <svg viewBox="0 0 100 130" width="100%" aria-hidden="true">
      {boxes.map(([x, y, width, height = 3, fill = '#8b909a']) => (
        <rect key={`${x} ${y}`} {...{ x, y, width, height, fill }} rx={height > 100 ? 5 : 1.5} />
      ))}
    </svg>
  );
}

export function ScriptPicture(): ReactNode {
  const scene = (y: number): Box[] => [
    [12, y, 54, 4, '#14171c'],
    [12, y + 11, 76],
    [12, y + 18, 48],
    [41, y + 29, 18],
    [27, y + 36, 46],
    [27, y + 43, 32],
  ];
  return <Drawing boxes={[PAPER, ...scene(13), ...scene(71)]} />;
}

export function CallsheetPicture(): ReactNode {
  const row = (y: number): Box[] => [
    [10, y, 12],
    [28, y, 24 + (y % 7) * 3],
    [76, y, 14],
  ];
  const head: Box[] = [
    [10, 12, 40, 6, '#14171c'],
    [10, 23, 28],
    [62, 11, 28, 17, '#1a47c9'],
    [10, 36, 80, 6, '#14171c'],
    [10, 82, 80, 6, '#14171c'],
  ];
  return <Drawing boxes={[PAPER, ...head, ...[48, 56, 64, 72, 94, 102, 110, 118].flatMap(row)]} />;
}

export function PhonePicture(): ReactNode {
  const boxes: Box[] = [
    [17, 0, 66, 130, '#ffffff'],
    [24, 10, 32, 5, '#ad1118'],
    [24, 21, 52],
    [24, 38, 40, 5, '#14171c'],
    [31, 54, 38, 14, '#14171c'],
    [24, 86, 15, 11, '#d5d8de'],
    [42, 86, 15, 11, '#d5d8de'],
    [60, 86, 16, 11, '#d5d8de'],
    [24, 102, 52, 20, '#1a47c9'],
  ];
  return <Drawing boxes={boxes} />;
}
