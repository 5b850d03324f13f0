import { Alert, Anchor, Text } from '@mantine/core';
import { useClient, useIsSlow } from '@shootday/client/react';
import { type ReactNode, useSyncExternalStore } from 'react';
import { Link } from 'wouter';
import { type UnsavedText, unsavedTextsOf } from './unsaved-text';

function Stranded({ unsaved: { path, where, text }, onClose }: { unsaved: UnsavedText; onClose(): void }): ReactNode {
  // After a reload, its field may be about to take it up again.
  if (!useIsSlow()) return null;
  const title = (
    <>
      What you typed in{' '}
      <Anchor component={Link} href={`~${path}`} inherit c="inherit" underline="always">
        {where}
      </Anchor>{' '}
      is not saved
    </>
  );
  return (
    <Alert color="amber" radius={0} px="lg" py="xs" withCloseButton closeButtonLabel="Discard" {...{ title, onClose }}>
      <Text size="sm" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere', userSelect: 'all' }}>
        {text}
      </Text>
    </Alert>
  );
}

/** Typed text whose field has gone, ready to be copied. */
export function StrandedTexts(): ReactNode {
  const texts = unsavedTextsOf(useClient());
  const stranded = useSyncExternalStore(texts.subscribe, () => texts.stranded);
  return (
    <div style={{ maxHeight: '30vh', overflow: 'auto' }}>
      {stranded.map((unsaved) => (
        <Stranded key={unsaved.key} unsaved={unsaved} onClose={() => texts.set(unsaved.key, undefined)} />
      ))}
    </div>
  );
}
