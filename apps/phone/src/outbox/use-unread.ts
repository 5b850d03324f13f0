import { NoticeMarks } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import type { Notice } from '@shootday/core';
import { useSyncExternalStore } from 'react';
import { useShootId } from '../shoots/shoot-context';
import { NOTICE_SCREENS, type NoticeScreen } from './notice-path';

/** This shoot's unread notices for one of its screens, the latest first. */
export function useUnread(screen: NoticeScreen): Notice[] {
  const shootId = useShootId();
  const { subscribe, unread } = NoticeMarks.of(useClient());
  return useSyncExternalStore(subscribe, unread).filter(
    (notice) => notice.shootId === shootId && NOTICE_SCREENS[notice.kind] === screen,
  );
}
