import { randomUUID } from 'node:crypto';
import type { SampleShoots } from './script';

export async function addWrap({ dayOne }: SampleShoots): Promise<void> {
  const note = 'Waited for the cereal boxes with the revised logo';
  dayOne.act(
    'delay.add',
    { id: randomUUID(), minutes: 25, reason: 'client', estimate: 190_000, note, blockId: dayOne.block('Kitchen').id },
    { at: '09:25' },
  );
  dayOne.act(
    'incident.add',
    { id: randomUUID(), kind: 'damage', note: 'A stand scuffed the hall door. The owner has seen it.' },
    { at: '08:05' },
  );
}
