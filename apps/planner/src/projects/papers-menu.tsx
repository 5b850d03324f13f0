import { Group, Popover, Stack, Text } from '@mantine/core';
import { PROJECT_PAPERS } from '@shootday/core';
import { fileName } from '@shootday/documents';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { DownloadButton } from '../files/download-button';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useOpenProject } from './project-context';

type Paper = keyof typeof PROJECT_PAPERS;

export function PaperButtons({ paper }: { paper: Paper }): ReactNode {
  const { id } = useOpenProject().details;
  const name = `${PROJECT_PAPERS[paper]} ${useLoadedWorkspace().projects.get(id)?.name}`;
  return ['pdf', 'csv'].map((format) => (
    <DownloadButton
      key={format}
      aria-label={`${PROJECT_PAPERS[paper]} as ${format.toUpperCase()}`}
      fileName={fileName(name, format)}
      from={(api) => api.getBytes(`projects/${id}/${paper}.${format}`)}
    >
      {format.toUpperCase()}
    </DownloadButton>
  ));
}

export function PapersMenu(): ReactNode {
  return (
    <Popover position="bottom-start" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <ToolButton icon={Printer}>Print or export</ToolButton>
      </Popover.Target>
      <Popover.Dropdown>
        <Stack gap="xs">
          {(Object.keys(PROJECT_PAPERS) as Paper[]).map((paper) => (
            <Group key={paper} gap="xs">
              <Text size="sm" mr="auto">
                {PROJECT_PAPERS[paper]}
              </Text>
              <PaperButtons paper={paper} />
            </Group>
          ))}
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}
