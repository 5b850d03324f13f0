import { useFileUri } from '@shootday/client/react';
import type { FileRef } from '@shootday/core';
import Picture from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp, View } from 'react-native';
import { Icon, RADIUS, themedStyles } from '../kit';
import { useShootId } from '../shoots/shoot-context';

const useStyles = themedStyles((theme) => ({
  frame: { borderRadius: RADIUS, backgroundColor: theme.panel },
  usualSize: { width: '100%', aspectRatio: 16 / 9 },
  awaited: { alignItems: 'center', justifyContent: 'center' },
}));

interface StoredImageProps {
  file: FileRef;
  label: string;
  /** Its size. Without one it fills the width, at 16:9. */
  style?: StyleProp<ImageStyle>;
}

/** An uploaded image. It holds its place until it is here, so nothing moves when it comes. */
export function StoredImage({ file, label, style }: StoredImageProps): ReactNode {
  const styles = useStyles();
  const uri = useFileUri(file, useShootId() || undefined);
  const frame = [styles.frame, style ?? styles.usualSize];
  return uri ? (
    <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={frame} />
  ) : (
    <View accessible role="img" aria-label={`${label}, not on this phone yet`} style={[frame, styles.awaited]}>
      <Icon of={Picture} colour="soft" />
    </View>
  );
}
