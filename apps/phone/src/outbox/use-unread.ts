import { NoticeMarks } from '@shootday/client';
import { useClient, useLive } from '@shootday/client/react';
import { NOTICE_KINDS, type Notice, type NoticeScreen, sortBy, toMs } from '@shootday/core';
import { useSyncExternalStore } from 'react';
import { useShootId } from '../shoots/shoot-context';

function useForScreen(screen: NoticeScreen, notices: readonly Notice[]): Notice[] {
  const shootId = useShootId();
  return notices.filter((notice) => notice.shootId === shootId && NOTICE_KINDS[notice.kind].screen === screen);
}

/** This shoot's notices for one of its screens, the latest first. */
export function useNotices(screen: NoticeScreen): Notice[] {
  const notices = useLive((client) => client.notices());
  return sortBy(useForScreen(screen, notices), ({ at }) => -toMs(at));
}

export function useUnread(screen: NoticeScreen): Notice[] {
  const { subscribe, unread } = NoticeMarks.of(useClient());
  return useForScreen(screen, useSyncExternalStore(subscribe, unread));
}
