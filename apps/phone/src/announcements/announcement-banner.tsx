import { NoticeMarks } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { DAY, toMs } from '@shootday/core';
import type { ReactNode } from 'react';
import { Button, HStack, SPACE, Stack, TARGET, Text, themedStyles, useWindowShape } from '../kit';
import { useUnread } from '../outbox/use-unread';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';

const useStyles = themedStyles((theme) => ({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: SPACE.m,
    backgroundColor: theme.amberWash,
  },
  // Each covers the strip and the header.
  upright: { minHeight: 2 * TARGET + SPACE.s },
  sideways: { minHeight: 2 * TARGET - SPACE.m },
}));

/** It lies over the top of the shoot's screens, so that nothing moves under a thumb when it arrives. */
export function AnnouncementBanner(): ReactNode {
  const client = useClient();
  const act = useAct();
  const attempt = useAttempt();
  const notice = useUnread('schedule').find(({ kind, at }) => kind === 'announcement' && toMs(at) > client.now() - DAY);
  const id = notice?.subjectId;
  if (!id) return null;
  const acknowledge = (): Promise<unknown> =>
    act('announcement.acknowledge', { id }, { stay: true }).then(() =>
      attempt(() => NoticeMarks.of(client).markRead([notice])),
    );
  return <Banner text={notice.body} onAcknowledge={acknowledge} />;
}

function Banner({ text, onAcknowledge }: { text: string; onAcknowledge(): unknown }): ReactNode {
  const styles = useStyles();
  const height = useWindowShape() === 'sideways' ? styles.sideways : styles.upright;
  return (
    <HStack role="alert" style={[styles.banner, height]}>
      <Stack grow>
        <Text kind="strong">{text}</Text>
      </Stack>
      <Button kind="solid" label="Got it" onPress={onAcknowledge} />
    </HStack>
  );
}
