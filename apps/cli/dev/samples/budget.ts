import type { SampleShoots } from './script';

export async function addBudget(_shoots: SampleShoots): Promise<void> {}
