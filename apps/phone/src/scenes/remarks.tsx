import type { Remark } from '@shootday/core';
import type { ReactNode } from 'react';
import { Text, TONE_COLOURS } from '../kit';

export function Remarks({ of: remarks = [] }: { of: readonly Remark[] | undefined }): ReactNode {
  return remarks.map(({ text, tone }) => (
    <Text
      key={text}
      kind={tone === 'neutral' ? 'small' : 'smallStrong'}
      colour={tone === 'neutral' ? 'soft' : TONE_COLOURS[tone]}
    >
      {text}
    </Text>
  ));
}
