import { useWorkspace } from '@shootday/client/react';
import { textsByHand } from '@shootday/core';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { Button, useSheets } from '../kit';
import { useDay, useMay } from '../shoots/shoot-context';
import { TextNextSheet } from './text-next-sheet';

export function TextNextButton(): ReactNode {
  const day = useDay();
  const settings = useWorkspace()?.settings;
  const mayText = useMay('callsheet.markTexted');
  const { open } = useSheets();
  const left = settings && mayText ? textsByHand(settings, day).length : 0;
  if (!settings || left === 0) return null;
  return (
    <Button
      kind="solid"
      icon={MessageSquare}
      label="Text next person"
      note={`${left} left`}
      onPress={() => open(<TextNextSheet settings={settings} />)}
    />
  );
}
