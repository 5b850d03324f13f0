import { useClient } from '@shootday/client/react';
import { DAY_EXPORTS, type DayExport, exportFormat, FOOTAGE_EXPORTS, type FootageExport } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Row, Sheet, Tag } from '../kit';
import { presentFile } from '../platform/pdf';
import { useFromDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';

export function ExportsSheet(): ReactNode {
  const client = useClient();
  const shoot = useFromDay((day) => day.shoot);
  const hasClips = useFromDay((day) => day.clips.size > 0);
  const titles = Object.entries({ ...DAY_EXPORTS, ...(hasClips && FOOTAGE_EXPORTS) }) as [
    DayExport | FootageExport,
    string,
  ][];
  const attempt = useAttempt();
  async function share(name: DayExport | FootageExport): Promise<void> {
    await client.flush();
    const bytes = await client.api.getBytes(`shoots/${shoot.id}/exports/${name}`);
    await presentFile(bytes, exportFileName(shoot, name), 'share', exportFormat(name).contentType);
  }
  return (
    <Sheet title="Export">
      {titles.map(([name, title]) => (
        <Row
          key={name}
          icon={Share}
          title={title}
          trailing={<Tag label={exportFormat(name).extension} />}
          onPress={() => attempt(() => share(name))}
        />
      ))}
    </Sheet>
  );
}
