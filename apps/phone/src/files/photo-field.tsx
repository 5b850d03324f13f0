import { useTask } from '@shootday/client/react';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button, Callout, HStack, RADIUS, Stack } from '../kit';
import { takePhoto } from '../platform/photo';

const styles = StyleSheet.create({ photo: { width: 96, height: 96, borderRadius: RADIUS } });

interface PhotoFieldProps {
  /** What the button says while there is no photo. */
  label: string;
  /** A JPEG data URI. */
  photo: string | undefined;
  onChange(photo: string | undefined): void;
}

export function PhotoField({ label, photo, onChange }: PhotoFieldProps): ReactNode {
  const { error, run } = useTask();
  const take = (): Promise<void> => run(async () => onChange((await takePhoto()) ?? photo));
  return (
    <Stack>
      <HStack>
        {!!photo && <Image accessible aria-label="The photo" source={{ uri: photo }} style={styles.photo} />}
        <Button grow icon={Camera} label={photo ? 'Retake' : label} onPress={take} />
        {!!photo && <Button kind="quiet" label="Remove" onPress={() => onChange(undefined)} />}
      </HStack>
      <Callout colour="amber">{error}</Callout>
    </Stack>
  );
}
