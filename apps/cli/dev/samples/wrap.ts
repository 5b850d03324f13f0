import type { SampleShoots } from './script';

export async function addWrap(_shoots: SampleShoots): Promise<void> {}
