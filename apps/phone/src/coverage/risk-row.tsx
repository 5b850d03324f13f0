import { describeMustGetRisk, type MustGetRisk, type Office } from '@shootday/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Across, Button, Icon, SPACE, Stack, Text, themedStyles, useSheets } from '../kit';
import { useClock, useMayChange } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EventShotSheet } from './event-shot-sheet';

/** A title over three lines of detail. */
const TEXT_HEIGHT = 82;

const useStyles = themedStyles((theme) => ({
  row: { padding: SPACE.s, paddingLeft: SPACE.l, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.rule },
  title: { flexShrink: 1 },
  move: { width: 120 },
}));

/** It is as tall with a risk as without one. */
export function RiskRow({ office, risk }: { office: Office; risk: MustGetRisk | undefined }): ReactNode {
  const styles = useStyles();
  const act = useAct();
  const clock = useClock();
  const { open } = useSheets();
  const { fontScale } = useWindowDimensions();
  const rescue = useMayChange() && risk?.rescue;
  return (
    <Across style={styles.row}>
      <Stack grow gap="none" accessible style={{ minHeight: TEXT_HEIGHT * fontScale, justifyContent: 'center' }}>
        <Across>
          {risk ? (
            <Icon of={TriangleAlert} size={20} colour={risk.passed ? 'red' : 'amber'} />
          ) : (
            <Icon of={CircleCheck} size={20} colour="green" />
          )}
          <Text kind="strong" numberOfLines={1} style={styles.title}>
            {risk?.shot.label ?? 'None at risk'}
          </Text>
        </Across>
        <Text kind="small" colour="soft" numberOfLines={3}>
          {risk
            ? describeMustGetRisk(office, risk, clock)
            : 'A must-get that its shooter cannot reach in time shows here, with the move that saves it.'}
        </Text>
      </Stack>
      {risk && (
        <Stack style={styles.move}>
          {rescue ? (
            <Button
              kind="solid"
              tall
              label={rescue.label}
              spoken={`${rescue.label}: ${risk.shot.label}`}
              onPress={() => act('batch', rescue.batch)}
            />
          ) : (
            <Button
              label="Open"
              spoken={`Open ${risk.shot.label}`}
              onPress={() => open(<EventShotSheet id={risk.shot.id} />)}
            />
          )}
        </Stack>
      )}
    </Across>
  );
}
