import { Button, CopyButton, Group, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

/** A link to pass on to someone. */
export function LinkField({ label, url = '', error }: { label: string; url?: string; error?: string }): ReactNode {
  return (
    <Group align="start" gap="xs">
      <TextInput flex={1} label={label} readOnly value={url} error={error} onFocus={({ target }) => target.select()} />
      <CopyButton value={url}>
        {({ copied, copy }) => (
          <Button variant="default" mt={25} disabled={!url} onClick={copy}>
            {copied ? 'Copied' : 'Copy link'}
          </Button>
        )}
      </CopyButton>
    </Group>
  );
}
