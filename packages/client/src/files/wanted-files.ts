import type { Day, Workspace } from '@shootday/core';
import type { WantedFile } from './files';

/** The logo, and these days' attachments and storyboard frames. */
export function wantedFiles(workspace: Workspace | undefined, days: readonly Day[]): WantedFile[] {
  const logo = workspace?.settings.logo;
  const frames = days.flatMap(({ shoot, shots }) =>
    shots.all().flatMap(({ image }) => (image ? { file: image, shootId: shoot.id } : [])),
  );
  return [...(logo ? [{ file: logo }] : []), ...days.flatMap(({ attachments }) => attachments.all()), ...frames];
}
