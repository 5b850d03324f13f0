import { Refusal, type Shoot } from '@shootday/core';
import type { Services } from '../services';

export function refuseSample({ sms }: Services, { sample }: Shoot): void {
  if (sample && !sms?.local) throw new Refusal('blocked', 'A sample shoot sends no real texts.');
}
