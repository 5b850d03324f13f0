import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { Empty } from '../kit';

export function NothingScheduled(): ReactNode {
  return (
    <Empty
      icon={CalendarPlus}
      title="Nothing is scheduled yet."
      hint="Blocks and shots that are planned on the web appear here."
    />
  );
}
