import { Group, NativeSelect, TextInput } from '@mantine/core';
import { exportFormat, FOOTAGE_EXPORT_NAMES, FOOTAGE_EXPORTS, standsAlone } from '@shootday/core';
import { exportFileName } from '@shootday/documents';
import { type ReactNode, useState } from 'react';
import { DownloadButton } from '../files/download-button';
import { ChoiceSelect } from '../kit/choice-select';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDay } from '../shoots/day-context';

const SCOPES = ['This day', 'The whole project'];

export function EditorExports(): ReactNode {
  const { shoot, clips } = useDay();
  const project = useLoadedWorkspace().projects.get(standsAlone(shoot) ? undefined : shoot.projectId);
  const [whole, setWhole] = useState(false);
  const [tape, setTape] = useState('');
  const [only, setOnly] = useState('');
  const [folder, setFolder] = useState('');
  const rates = [...new Set(clips.all().flatMap(({ frameRate }) => frameRate ?? []))];
  const query = new URLSearchParams(Object.entries({ tape, only, folder }).filter(([, value]) => value));
  const [path, subject] = whole && project ? [`projects/${project.id}`, project.name] : [`shoots/${shoot.id}`, shoot];
  return (
    <Section title="For the editor" about="Each clip with its timecode, scene, shot, take, verdict and notes.">
      <Group gap="xs">
        {FOOTAGE_EXPORT_NAMES.map((name) => (
          <DownloadButton
            key={name}
            size="sm"
            fileName={exportFileName(subject, name)}
            from={(api) => api.getBytes(`${path}/exports/${name}?${query}`)}
          >
            {FOOTAGE_EXPORTS[name]} {exportFormat(name).extension.toUpperCase()}
          </DownloadButton>
        ))}
      </Group>
      <Group gap="sm" align="end">
        {project && (
          <NativeSelect
            size="xs"
            label="Covers"
            data={SCOPES}
            onChange={({ target }) => setWhole(target.selectedIndex > 0)}
          />
        )}
        <ChoiceSelect
          size="xs"
          label="Avid knows the clips by"
          blank="Source File"
          choices={{ name: 'Tape, as the clip’s name', reel: 'Tape, as the reel' }}
          value={tape}
          onChange={({ target }) => setTape(target.value)}
        />
        {(rates.length > 1 || only) && (
          <ChoiceSelect
            size="xs"
            label="The ALE lists"
            blank="Every frame rate"
            choices={Object.fromEntries(rates.map((rate) => [rate, `Only ${rate} fps`]))}
            value={only}
            onChange={({ target }) => setOnly(target.value)}
          />
        )}
        <TextInput
          size="xs"
          w={320}
          maw="100%"
          label="Where Premiere or Final Cut finds the folders"
          placeholder="/Volumes/Footage"
          maxLength={500}
          value={folder}
          onChange={({ target }) => setFolder(target.value)}
        />
      </Group>
    </Section>
  );
}
