import { dateIn, formatDate, type Moment, type Shoot, type WorkspaceSettings } from '@shootday/core';
import { type Content, html, paperClock } from '../layout';

/** Set time. One that is not on the date at the head of the sheet has its own date beneath it. */
export function sheetTime(settings: WorkspaceSettings, shoot: Shoot): (moment: Moment | undefined) => Content {
  const clock = paperClock(settings, shoot);
  return (moment) => {
    const date = moment === undefined ? shoot.date : dateIn(moment, shoot.timeZone);
    if (date === shoot.date) return clock(moment);
    return html`${clock(moment)}<br><span class="date">${formatDate(date, 'short')}</span>`;
  };
}
