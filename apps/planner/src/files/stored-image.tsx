import { Center, Image } from '@mantine/core';
import { useFileUri } from '@shootday/client/react';
import type { FileRef } from '@shootday/core';
import { ImageIcon } from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';

interface StoredImageProps {
  file: FileRef;
  label: string;
  /** Its size, if not 160 by 90. */
  style?: CSSProperties;
}

export function StoredImage({ file, label, style = { width: 160, height: 90 } }: StoredImageProps): ReactNode {
  const uri = useFileUri(file);
  return uri ? (
    <Image src={uri} alt={label} fit="contain" radius="sm" style={style} />
  ) : (
    <Center role="img" aria-label={`${label}, not here yet`} bg="var(--panel)" c="dimmed" style={style}>
      <ImageIcon size={18} />
    </Center>
  );
}
