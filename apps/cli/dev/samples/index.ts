import type { Samples } from '@shootday/server';
import { commercial } from './commercial';
import { Script } from './script';
import { wedding } from './wedding';

/** The invented shoots that a new workspace can start with. */
export const sampleShoots: Samples = async ({ office, now }) => {
  const script = new Script(office, now);
  commercial(script);
  wedding(script);
  return script.actions;
};
