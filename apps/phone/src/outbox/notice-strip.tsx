import { NoticeMarks } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { line, type Notice } from '@shootday/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Across, Button, Icon, Row, Sheet, Stack, Text, useSheets, useToast } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import type { NoticeScreen } from './notice-path';
import { useUnread } from './use-unread';

type SheetFor = (subjectId: string) => ReactNode;

function NoticesSheet({ notices, sheetFor }: { notices: Notice[]; sheetFor: SheetFor }): ReactNode {
  const clock = useClock();
  const { open } = useSheets();
  return (
    <Sheet title="New for you">
      {notices.map(({ id, title, body, at, subjectId }) => (
        <Row
          key={id}
          title={title}
          detail={line(clock(at), body)}
          onPress={subjectId ? () => open(sheetFor(subjectId)) : undefined}
        />
      ))}
    </Sheet>
  );
}

interface NoticeStripProps {
  screen: NoticeScreen;
  sheetFor: SheetFor;
  /** What the strip says while there is no news. */
  otherwise: string;
}

/** A screen's unread notices, in a place that is always there, so that one arriving moves nothing. */
export function NoticeStrip({ screen, sheetFor, otherwise }: NoticeStripProps): ReactNode {
  const client = useClient();
  const attempt = useAttempt();
  const { open } = useSheets();
  const covered = useToast() !== undefined;
  const notices = useUnread(screen);
  const [latest] = notices;
  if (covered) return null;
  if (!latest) {
    return (
      <Text kind="small" colour="soft" numberOfLines={2}>
        {otherwise}
      </Text>
    );
  }
  function read(): Promise<boolean> {
    open(<NoticesSheet notices={notices} sheetFor={sheetFor} />);
    return attempt(() => NoticeMarks.of(client).markRead(notices));
  }
  return (
    <Across>
      <Icon of={Bell} colour="accent" />
      <Stack grow>
        <Text kind="smallStrong" colour="accent" numberOfLines={2} aria-live="polite">
          {latest.title}
        </Text>
      </Stack>
      <Button label={notices.length > 1 ? `See all ${notices.length}` : 'See'} onPress={read} />
    </Across>
  );
}
