import { COMMON_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { renderSVG } from 'uqr';

export function QrCode({ url }: { url: string }): ReactNode {
  return (
    <img
      src={`data:image/svg+xml,${encodeURIComponent(renderSVG(url, { border: 4 }))}`}
      alt={COMMON_TEXT.qrCodeFor(url)}
      width={260}
      height={260}
    />
  );
}
