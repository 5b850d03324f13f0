import { useUnread } from '../outbox/use-unread';

export function useShotsBadge(): number {
  return useUnread('shots').length;
}
