import { describeForecast, describePlannedWrap, type Moment, type Shoot, type Standing } from '@shootday/core';

/** "Wrap 18:40, planned 18:30. Kitchen is 15 min over, so 18:55." */
export function wrapLine(shoot: Shoot, stands: Standing, clock: (moment: Moment) => string): string {
  const wrap = `Wrap ${clock(stands.projection.wrap)}, ${describePlannedWrap(stands, shoot, clock)}.`;
  const forecast = describeForecast(stands, clock);
  return forecast ? `${wrap} ${forecast}.` : wrap;
}
