import { line, type Moment, type Shoot, type Standing } from '@shootday/core';

export function wrapLine(shoot: Shoot, { projection, forecast }: Standing, clock: (moment: Moment) => string): string {
  return line(
    `Wrap ${clock(projection.wrap)}`,
    forecast.wrap !== projection.wrap && `By the clock ${clock(forecast.wrap)}`,
    `Due ${clock(shoot.wrapTime)}`,
  );
}
