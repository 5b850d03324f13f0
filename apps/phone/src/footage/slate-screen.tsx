import { useNow, useWorkspace } from '@shootday/client/react';
import {
  blockTitle,
  formatDate,
  line,
  nextTakeNumber,
  onSet,
  openTake,
  SECOND,
  slatedClips,
  standsAlone,
  takeFlags,
  timeOfDayIn,
} from '@shootday/core';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, HStack, PressSubject, SPACE, Stack, Text, Toast, themedStyles, useToast } from '../kit';
import type { ShootScreen } from '../navigation/routes';
import { useDay, useMay } from '../shoots/shoot-context';
import { RollButton } from '../takes/roll-button';
import { useStayAwake } from '../takes/stay-awake';

const useStyles = themedStyles((theme) => ({
  screen: { padding: SPACE.s },
  board: { flex: 1, borderWidth: 2, borderColor: theme.ink },
  row: { flex: 1.6, flexDirection: 'row' },
  box: { flex: 1, borderWidth: 2, borderColor: theme.ink, padding: SPACE.s, overflow: 'hidden' },
  room: { flex: 1 },
  roll: { width: 160 },
  centred: { justifyContent: 'center' },
}));

/** A bold character's width, as a share of the text's size. */
const CHARACTER_WIDTH = 0.72;
const LINE_HEIGHT = 1.15;
const LONGEST_LINE = 10;

/** A box of the slate, with its value as large as fits. */
function Box({ label, value }: { label: string; value: string }): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const lines = value.length > LONGEST_LINE ? 2 : 1;
  const fitting = Math.min(
    (width * lines) / (value.length + 4 * (lines - 1)) / CHARACTER_WIDTH,
    height / lines / LINE_HEIGHT,
  );
  const fontSize = Math.max(17, Math.floor(fitting));
  return (
    <View style={styles.box}>
      <Text kind="label">{label}</Text>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.centred]}>
          <Text
            kind="figure"
            align="center"
            allowFontScaling={false}
            numberOfLines={lines}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
          >
            {value}
          </Text>
        </View>
      </View>
    </View>
  );
}

function TimeOfDay({ timeZone }: { timeZone: string }): ReactNode {
  return <Box label="Time of day" value={timeOfDayIn(useNow(SECOND), timeZone)} />;
}

/** To hold in front of the camera. It makes no sound. */
export function SlateScreen({ navigation }: ShootScreen<'Slate'>): ReactNode {
  const styles = useStyles();
  const day = useDay();
  const mayRoll = useMay('take.roll');
  const failed = useToast()?.failed;
  const [wide, setWide] = useState(false);
  const { shoot } = day;
  const project = useWorkspace()?.projects.get(standsAlone(shoot) ? undefined : shoot.projectId);
  const { block, shot } = onSet(day);
  const rolling = openTake(day);
  useStayAwake();
  const take = <Box label="Take" value={shot ? String(rolling?.number ?? nextTakeNumber(day, shot.id)) : '–'} />;
  const roll = shot && mayRoll && (
    <PressSubject value={shot.id}>
      <RollButton huge={!wide} shot={shot} />
    </PressSubject>
  );
  return (
    <Stack grow style={styles.screen} onLayout={({ nativeEvent: { layout } }) => setWide(layout.width > layout.height)}>
      <HStack>
        <Stack grow gap="none">
          <Text kind="title" role="heading" numberOfLines={1}>
            {project?.name ?? shoot.title}
          </Text>
          <Text kind="strong">{formatDate(shoot.date)}</Text>
        </Stack>
        {wide && <View style={styles.roll}>{roll}</View>}
        <Button label="Close the slate" icon={X} iconOnly onPress={navigation.goBack} />
      </HStack>
      <View style={styles.board}>
        <View style={styles.row}>
          <Box label="Scene" value={block && shot ? block.sceneNumber || blockTitle(block) : '–'} />
          <Box label="Shot" value={shot?.label ?? '–'} />
          {wide && take}
        </View>
        {!wide && take}
        <TimeOfDay timeZone={shoot.timeZone} />
      </View>
      {shot && day.cameras.size > 0 && (
        <Text kind="strong" align="center" numberOfLines={2}>
          {line(slatedClips(day, shot), ...(rolling ? takeFlags(rolling) : []))}
        </Text>
      )}
      {failed && <Toast />}
      {!wide && roll}
    </Stack>
  );
}
