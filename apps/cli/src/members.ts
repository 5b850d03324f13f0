import { Email, validate } from '@shootday/core';
import { z } from 'zod';
import type { DataOptions } from './data-folder';
import { withInstallation } from './installation';

export function printWorkspaceLink(options: DataOptions): Promise<void> {
  return withInstallation(options, async ({ settings, folder, signIns }) => {
    console.log(
      (settings.PUBLIC_URL ?? folder.read('public-url') ?? 'http://localhost:4700') + (await signIns.workspaceLink()),
    );
  });
}

export function printCode(email: string, options: DataOptions): Promise<void> {
  const request = validate(z.object({ email: Email }), { email });
  return withInstallation(options, async ({ signIns }) => console.log((await signIns.issue(request)).code));
}
