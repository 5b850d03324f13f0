import type { SampleShoots } from './script';

export async function addCoverage(_shoots: SampleShoots): Promise<void> {}
