import type { SampleShoots } from './script';

export async function addDeadlines(_shoots: SampleShoots): Promise<void> {}
