import type { ReactElement } from 'react';
import { SectionHeading } from '../kit';

/** Rows of a list under their heading. With no rows there is no heading. */
export function section(title: string, aside: string | undefined, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<SectionHeading key={title} title={title} aside={aside} />, ...rows] : [];
}
