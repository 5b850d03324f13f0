import type { ReactNode } from 'react';
import { Callout } from '../kit';
import { inIosBrowserTab } from '../platform/device';

const GUIDE = `Put Shootday on your home screen first. A browser tab loses its data after seven days unused.

1. Tap Share, then “Add to Home Screen”.
2. Open Shootday from its new icon.
3. Sign in there with a code. A link would sign in only this tab.`;

/** On iOS, a home-screen app has storage of its own, which is kept. */
export function InstallGuide(): ReactNode {
  return inIosBrowserTab && <Callout colour="amber">{GUIDE}</Callout>;
}
