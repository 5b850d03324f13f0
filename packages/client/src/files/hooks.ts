import { type FileRef, MINUTE, SECOND } from '@shootday/core';
import { useEffect, useState } from 'react';
import { useClient } from '../react/hooks';

/** An uploaded image as a data URI, once it is here. A shooter must name the shoot whose shot it belongs to. */
export function useFileUri(file: FileRef | undefined, shootId?: string): string | undefined {
  const { files } = useClient();
  const [loaded, setLoaded] = useState<{ sha256: string; uri: string }>();
  const { sha256, contentType, size } = file ?? {};
  useEffect(() => {
    if (!sha256 || !contentType || !size) return;
    let shown = true;
    const load = (retryIn: number): void =>
      void files.uri({ sha256, contentType, size }, shootId).then(
        (uri) => shown && setLoaded({ sha256, uri }),
        () => setTimeout(() => shown && load(Math.min(MINUTE, 2 * retryIn)), retryIn),
      );
    load(SECOND);
    return () => {
      shown = false;
    };
  }, [files, sha256, contentType, size, shootId]);
  return loaded?.sha256 === sha256 ? loaded?.uri : undefined;
}
