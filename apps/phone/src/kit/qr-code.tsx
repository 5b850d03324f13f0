import { COMMON_TEXT } from '@shootday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

/** Always black on white with a quiet border, which is what cameras read best. */
export function QrCode({ url, size = 260 }: { url: string; size?: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={COMMON_TEXT.qrCodeFor(url)} style={{ alignSelf: 'center' }}>
      <SvgXml xml={renderSVG(url, { border: 4 })} width={size} height={size} />
    </View>
  );
}
