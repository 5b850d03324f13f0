import { describeMustGetRisk, type MustGetRisk, type Workspace } from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, HStack, Icon, Press, SPACE, Stack, Text, themedStyles, useSheets } from '../kit';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EventShotSheet } from './event-shot-sheet';

/** A title of two lines over three of detail. */
const TEXT_HEIGHT = 104;

const useStyles = themedStyles((theme) => ({
  row: { padding: SPACE.s, paddingLeft: SPACE.l, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.rule },
  title: { flex: 1, minWidth: 0 },
  move: { width: 120 },
}));

/** It is as tall with a risk as without one, unless the shot's name is very long. */
export function RiskRow({ workspace, risk }: { workspace: Workspace; risk: MustGetRisk | undefined }): ReactNode {
  const styles = useStyles();
  const act = useAct();
  const day = useDay();
  const clock = useClock();
  const { open } = useSheets();
  const { fontScale } = useWindowDimensions();
  const rescue = useMay('shot.assign') && risk?.rescue;
  const size = { flex: 1, minHeight: TEXT_HEIGHT * fontScale, justifyContent: 'center' } as const;
  if (!risk)
    return (
      <HStack style={styles.row}>
        <Stack gap="none" accessible style={size}>
          <HStack>
            <Icon of={CircleCheck} size={20} colour="green" />
            <Text kind="strong">None at risk</Text>
          </HStack>
          <Text kind="small" colour="soft">
            A must-get that its shooter cannot reach in time shows here, with the move that saves it.
          </Text>
        </Stack>
      </HStack>
    );

  const { shot, passed } = risk;
  return (
    <HStack style={styles.row}>
      <Press pressed="dimmed" style={size} onPress={() => open(<EventShotSheet id={shot.id} />)}>
        <HStack>
          <Icon of={TriangleAlert} size={20} colour={passed ? 'red' : 'amber'} />
          <Text kind="strong" style={styles.title}>
            {shot.label}
          </Text>
        </HStack>
        <Text kind="small" colour="soft">
          {describeMustGetRisk(workspace, day, risk, clock)}
        </Text>
      </Press>
      {rescue && (
        <Stack style={styles.move}>
          <Button
            kind="solid"
            tall
            label={rescue.label}
            spoken={`${rescue.label}: ${shot.label}`}
            onPress={() => act('batch', rescue.batch)}
          />
        </Stack>
      )}
    </HStack>
  );
}
