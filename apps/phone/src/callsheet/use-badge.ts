import { useUnread } from '../outbox/use-unread';
import { useFromDay } from '../shoots/shoot-context';

/** Unread answers, and mail that failed. */
export function useCallsheetBadge(): number {
  const failed = useFromDay(
    (day) => day.callsheetSends.all().filter(({ failure, bookingId }) => failure && day.bookings.get(bookingId)).length,
  );
  return useUnread('callsheet').length + failed;
}
