import { describeForecast, line, type Moment, type Shoot, type Standing } from '@shootday/core';

export function wrapLine(shoot: Shoot, stands: Standing, clock: (moment: Moment) => string): string {
  return line(`Wrap ${clock(stands.projection.wrap)}`, describeForecast(stands, clock), `Due ${clock(shoot.wrapTime)}`);
}
