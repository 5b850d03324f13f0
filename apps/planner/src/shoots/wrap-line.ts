import {
  type Day,
  daySummary,
  describeForecast,
  describePlannedWrap,
  type Moment,
  type Standing,
} from '@shootday/core';

/** "Wrap 18:40, planned 18:30. Kitchen is 15 min over, so 18:55." A locked day gives only what was recorded. */
export function wrapLine(day: Day, stands: Standing, clock: (moment: Moment) => string): string | undefined {
  const { shoot } = day;
  if (shoot.calledOff) return undefined;
  if (shoot.status === 'locked') {
    const { cameraWrap } = daySummary(day);
    return cameraWrap && `Camera wrap ${clock(cameraWrap)}, planned ${clock(shoot.wrapTime)}.`;
  }
  const wrap = `Wrap ${clock(stands.projection.wrap)}, ${describePlannedWrap(stands, shoot, clock)}.`;
  const forecast = describeForecast(stands, clock);
  return forecast ? `${wrap} ${forecast}.` : wrap;
}
