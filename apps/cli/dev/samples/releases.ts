import type { SampleShoots } from './script';

export async function addReleases(_shoots: SampleShoots): Promise<void> {}
