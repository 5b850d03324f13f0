import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { type Colour, useTheme } from './theme';

export type Glyph = LucideIcon;

export const Icon = memo(function Icon({
  of: Shape,
  colour = 'ink',
  size = 22,
}: {
  of: Glyph;
  colour?: Colour;
  size?: number;
}): ReactNode {
  return <Shape color={useTheme()[colour]} size={size} aria-hidden />;
});
