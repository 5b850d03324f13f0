import type { SampleShoots } from './script';

export async function addPlanning(_shoots: SampleShoots): Promise<void> {}
