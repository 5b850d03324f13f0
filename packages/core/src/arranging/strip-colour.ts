import { isExterior } from '../schedule/block';
import { type Heading, isNight } from './light';

export const STRIP_COLOURS = { white: '#ffffff', yellow: '#fff1a8', blue: '#c5dcfa', green: '#c3e9c0' };

export function stripColour(scene: Heading): keyof typeof STRIP_COLOURS {
  if (isNight(scene)) return isExterior(scene) ? 'green' : 'blue';
  return isExterior(scene) ? 'yellow' : 'white';
}
