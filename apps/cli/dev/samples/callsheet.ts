import type { SampleShoots } from './script';

export async function addCallsheet(_shoots: SampleShoots): Promise<void> {}
