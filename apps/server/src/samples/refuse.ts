import { Refusal, type Shoot } from '@shootday/core';
import type { Services } from '../services';

export function refuseSampleText({ sms }: Services, { sample }: Shoot): void {
  if (sample && !sms?.local) throw new Refusal('blocked', 'A sample shoot sends no real texts.');
}

export function refuseSampleMail({ localMail }: Services, { sample }: Shoot): void {
  if (sample && !localMail) throw new Refusal('blocked', 'A sample shoot sends no real mail.');
}
