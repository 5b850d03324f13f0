import { STRIP_COLOURS } from '@shootday/core';
import type { ReactNode } from 'react';

const { white, yellow, blue, green } = STRIP_COLOURS;
const STRIPS = [white, white, yellow, undefined, yellow, blue, green];
const WIDTHS = [96, 70, 110, 60, 84, 120, 76];

/** A drawing of a stripboard, with a day break in the middle. */
export function StripPicture(): ReactNode {
  return (
    <svg viewBox="0 0 240 140" width="100%" aria-hidden="true">
      {WIDTHS.map((width, row) => (
        <g key={width} transform={`translate(0 ${row * 20})`} fill={STRIPS[row] ? '#4b515c' : '#f3f4f6'}>
          <rect width="240" height="18" rx="2" fill={STRIPS[row] ?? '#30343b'} />
          <rect x="8" y="7" width="10" height="4" rx="2" />
          <rect x="28" y="7" width={width} height="4" rx="2" />
          <rect x="214" y="7" width="18" height="4" rx="2" />
        </g>
      ))}
    </svg>
  );
}
