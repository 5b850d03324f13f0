import { isDemo } from '../dev/demo';
import { RESTORE_UNDER_WAY } from './backup/restore';
import type { Installation } from './installation';
import { isPublic } from './network';

export async function refuseUnsafeStart({ settings, folder, database }: Installation, demo = false): Promise<void> {
  const unfinished = folder.read(RESTORE_UNDER_WAY);
  if (unfinished)
    throw new Error(`A restore was cut short. Run it again: shootday restore "${unfinished}" --data "${folder.root}"`);
  if (!settings.PUBLIC_URL || !isPublic(settings.PUBLIC_URL)) return;
  if (!settings.SMTP_URL)
    throw new Error(
      'A public server needs SMTP_URL and MAIL_FROM. With the local inbox, no callsheet or sign-in code would reach anyone.',
    );
  if (demo || (await isDemo(database)))
    throw new Error(
      'A public server cannot use a database that --demo made. Start with an empty data folder and database.',
    );
}
