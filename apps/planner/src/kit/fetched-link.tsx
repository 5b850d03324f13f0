import { Center, Loader, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { LinkField } from './link-field';
import { Problem } from './problem';
import { QrCode } from './qr-code';
import { useAnswer } from './use-answer';

/** A guest's link, which the server signs, as a QR code and as text. */
export function FetchedLink({ path, about }: { path: string; about: string }): ReactNode {
  const { answer, error } = useAnswer<{ url: string }>(path);
  if (!answer) return error ? <Problem>{error}</Problem> : <Loader mx="auto" />;
  return (
    <>
      <Center>
        <QrCode url={answer.url} />
      </Center>
      <Text size="sm">{about}</Text>
      <LinkField label="Link" url={answer.url} />
    </>
  );
}
