import { Button, Group, NativeSelect } from '@mantine/core';
import { DAY_EXPORT_NAMES, DAY_EXPORTS, exportFormat, FRAME_RATES, USUAL_FRAME_RATE } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { type ReactNode, useState } from 'react';
import { Link } from 'wouter';
import { DownloadButton } from '../files/download-button';
import { Section } from '../kit/section';
import { useDay } from '../shoots/day-context';

export function ExportsSection(): ReactNode {
  const { shoot, clips } = useDay();
  const [fps, setFps] = useState<string>(USUAL_FRAME_RATE);
  return (
    <Section
      title="Exports"
      about={clips.size > 0 ? undefined : 'The editor’s log has no camera timecode until the cards are read.'}
      actions={
        shoot.type === 'production' && (
          <Button component={Link} href={`/shoots/${shoot.id}/footage`} variant="default" size="xs">
            Match the footage to takes
          </Button>
        )
      }
    >
      <Group gap="xs">
        {DAY_EXPORT_NAMES.map((name) => (
          <Group key={name} gap={2} wrap="nowrap">
            <DownloadButton
              fileName={exportFileName(shoot, name)}
              from={(api) => api.getBytes(`shoots/${shoot.id}/exports/${name}?fps=${fps}`)}
            >
              {DAY_EXPORTS[name]} {exportFormat(name).extension.toUpperCase()}
            </DownloadButton>
            {name === 'editor-log.ale' && !clips.all().some(({ frameRate }) => frameRate) && (
              <NativeSelect
                size="xs"
                aria-label="The ALE’s frame rate"
                data={FRAME_RATES.map((value) => ({ value, label: `${value} fps` }))}
                value={fps}
                onChange={({ target }) => setFps(target.value)}
              />
            )}
          </Group>
        ))}
      </Group>
    </Section>
  );
}
