import {
  type Day,
  daySummary,
  describeForecast,
  describePlannedWrap,
  type Moment,
  type Standing,
  toMs,
} from '@shootday/core';

/** "Wrap 18:40, planned 18:30. Kitchen is 15 min over, so 18:55." A locked day gives only what was recorded. */
export function wrapLine(day: Day, stands: Standing, clock: (moment: Moment) => string): string | undefined {
  const { shoot } = day;
  if (shoot.calledOff) return shoot.calledOff.reason;
  if (shoot.status === 'locked') {
    const { cameraWrap } = daySummary(day);
    return cameraWrap && `Camera wrap ${clock(cameraWrap)}, planned ${clock(shoot.wrapTime)}.`;
  }
  if (shoot.status === 'planned' && stands.projection.wrap < toMs(shoot.wrapTime))
    return `Wrap is planned for ${clock(shoot.wrapTime)}. The schedule ends at ${clock(stands.projection.wrap)}.`;
  const wrap = `Wrap ${clock(stands.projection.wrap)}, ${describePlannedWrap(stands, shoot, clock)}.`;
  const forecast = describeForecast(stands, clock);
  return forecast ? `${wrap} ${forecast}.` : wrap;
}
