import { useProject } from '@shootday/client/react';
import { scriptParagraphs, sidesOf, slugline } from '@shootday/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Row, Sheet, SPACE, Stack, Text, useSheets } from '../kit';
import { useDay } from '../shoots/shoot-context';

const styles = StyleSheet.create({
  typed: { fontFamily: Platform.select({ ios: 'Courier', default: 'monospace' }) },
  action: { marginTop: SPACE.m },
  character: { marginTop: SPACE.m, marginLeft: '32%' },
  parenthetical: { marginHorizontal: '22%' },
  dialogue: { marginHorizontal: '12%' },
});

function useSides(blockId: string | undefined): ReturnType<typeof sidesOf> {
  const day = useDay();
  return sidesOf(day, useProject(day.shoot.projectId)).filter(({ block }) => !blockId || block.id === blockId);
}

function SidesSheet({ blockId }: { blockId?: string }): ReactNode {
  return (
    <Sheet title="Sides">
      {useSides(blockId).map(({ block, text }) => (
        <Stack key={block.id} padded gap="none">
          <Text kind="smallStrong" style={styles.typed}>
            {slugline(block)}
          </Text>
          {scriptParagraphs(text).map(({ index, kind, text: words }) => (
            <Text key={index} kind="small" style={[styles.typed, styles[kind]]}>
              {words}
            </Text>
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}

/** One scene's text, or the whole day's. */
export function SidesRow({ blockId }: { blockId?: string }): ReactNode {
  const { open } = useSheets();
  if (useSides(blockId).length === 0) return null;
  return (
    <Row
      icon={BookOpen}
      colour="accent"
      title={blockId ? 'Read the scene' : 'Sides'}
      onPress={() => open(<SidesSheet blockId={blockId} />)}
    />
  );
}
