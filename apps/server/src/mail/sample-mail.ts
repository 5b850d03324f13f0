import { Refusal, type Shoot } from '@shootday/core';
import type { Services } from '../services';

export function refuseSampleMail({ localMail }: Services, { sample }: Shoot): void {
  if (sample && !localMail) throw new Refusal('blocked', 'A sample shoot sends no real mail.');
}
