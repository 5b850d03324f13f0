import { NoticeMarks } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import { line, type Notice, type NoticeScreen } from '@shootday/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ComponentType, ReactNode } from 'react';
import { Button, Empty, Row, Sheet, Tag, useSheets } from '../kit';
import { useClock } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useNotices, useUnread } from './use-unread';

interface OpensItems {
  ItemSheet: ComponentType<{ id: string }>;
}

interface NoticesSheetProps extends OpensItems {
  screen: NoticeScreen;
  /** Those that were unread when it opened. */
  fresh: Notice[];
}

function NoticesSheet({ screen, fresh, ItemSheet }: NoticesSheetProps): ReactNode {
  const notices = useNotices(screen);
  const newIds = new Set([...fresh, ...useUnread(screen)].map(({ id }) => id));
  const clock = useClock();
  const { open } = useSheets();
  return (
    <Sheet title="Notices">
      {notices.map(({ id, title, body, at, subjectId }) => (
        <Row
          key={id}
          title={title}
          detail={line(clock(at), body)}
          trailing={newIds.has(id) && <Tag label="New" colour="accent" />}
          onPress={subjectId ? () => open(<ItemSheet id={subjectId} />) : undefined}
        />
      ))}
      {notices.length === 0 && (
        <Empty
          icon={Bell}
          title="No notices yet."
          hint="When someone else does something that you should know of, it shows here."
        />
      )}
    </Sheet>
  );
}

/** Opens a screen's notices, and counts the unread. It is always there, so one that arrives moves nothing. */
export function NoticesButton({
  screen,
  ItemSheet,
  wide,
}: OpensItems & { screen: NoticeScreen; wide?: boolean }): ReactNode {
  const client = useClient();
  const attempt = useAttempt();
  const { open } = useSheets();
  const notices = useUnread(screen);
  const [latest] = notices;
  function read(): Promise<boolean> {
    open(<NoticesSheet screen={screen} fresh={notices} ItemSheet={ItemSheet} />);
    return attempt(() => NoticeMarks.of(client).markRead(notices));
  }
  return (
    <Button
      grow={wide ? 3 : 1}
      icon={Bell}
      iconOnly={!wide && !latest}
      kind={latest ? 'solid' : 'plain'}
      label={latest ? `${notices.length}${wide ? ' new' : ''}` : 'Notices'}
      spoken={`Notices, ${notices.length} new`}
      onPress={read}
    />
  );
}
