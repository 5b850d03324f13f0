import { formatDate } from '../time';

/** "From Wed 14 Oct", for a carried shot or the block that holds such shots. */
export function carriedFrom(dates: readonly (string | undefined)[] = []): string | undefined {
  const days = dates.flatMap((date) => (date ? [formatDate(date, 'short')] : []));
  return days.length > 0 ? `From ${days.join(', ')}` : undefined;
}
