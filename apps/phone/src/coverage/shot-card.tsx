import { allowedMinutes, COMMON_TEXT, formatMinutes, line, type OpenShot } from '@shootday/core';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StoredImage } from '../files/stored-image';
import { Button, HStack, SPACE, Stack, Tag, Text, themedStyles, useSheets } from '../kit';
import { useClock, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { EventShotSheet } from './event-shot-sheet';
import { ShotBrief } from './shot-brief';

const LONG_NAME = 40;

const useStyles = themedStyles((theme) => ({
  card: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.rule,
  },
  scene: { maxWidth: '100%' },
  picture: { width: 112, height: 84 },
}));

interface ShotCardProps extends Pick<OpenShot, 'shot' | 'lastChance'> {
  scene?: string;
  /** In list order, the shooter would reach it after its last chance. */
  atRisk: boolean;
}

/** One of a shooter's next shots, large enough to read with a camera in the other hand. */
export const ShotCard = memo(function ShotCard({ shot, lastChance, scene, atRisk }: ShotCardProps): ReactNode {
  'use memo';
  const styles = useStyles();
  const clock = useClock();
  const { open } = useSheets();
  const act = useAct();
  const mayChange = useMay('shot.finish');
  const { id, label, mustGet, image } = shot;
  return (
    <Stack style={styles.card}>
      <HStack wrap gap="xs">
        {mustGet && <Tag label={`Must get by ${clock(lastChance)}`} colour="amber" />}
        {atRisk && <Tag label="At risk" colour="red" />}
        <Text kind="small" colour="soft" style={styles.scene}>
          {line(scene, formatMinutes(allowedMinutes(shot)))}
        </Text>
      </HStack>
      <Text kind={label.length > LONG_NAME ? 'strong' : 'title'}>{label}</Text>
      <HStack>
        <Button
          grow
          kind="solid"
          icon={Check}
          label="Done"
          spoken={`Done: ${label}`}
          disabled={!mayChange}
          onPress={() => act('shot.finish', { id })}
        />
        <Button
          label={COMMON_TEXT.moreFor(label)}
          icon={Ellipsis}
          iconOnly
          onPress={() => open(<EventShotSheet id={id} />)}
        />
      </HStack>
      <HStack gap="m">
        <Stack grow gap="none">
          <ShotBrief shot={shot} lines={3} />
        </Stack>
        {image && <StoredImage file={image} label={`Reference for ${label}`} style={styles.picture} />}
      </HStack>
    </Stack>
  );
});
