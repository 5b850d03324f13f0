import { Anchor, Button, Modal, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNow, useShoots } from '@shootday/client/react';
import { dayLabel, formatDate, line, SHOOT_TYPE_LABELS, shootsBySection } from '@shootday/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Page } from '../kit/page';
import { NewShootForm } from './new-shoot-form';
import { StatusBadge } from './status-badge';

export function ShootListPage(): ReactNode {
  const sections = shootsBySection(useShoots(), useNow());
  const [creating, { open, close }] = useDisclosure();
  return (
    <Page
      title="Shoots"
      actions={
        <Button leftSection={<Plus size={16} />} onClick={open}>
          New shoot
        </Button>
      }
    >
      {sections.length === 0 && (
        <Text c="dimmed">No shoots yet. Create one, then type its schedule or load your own files.</Text>
      )}
      <Table verticalSpacing="sm">
        {sections.map(({ section, shoots }) => (
          <Table.Tbody key={section}>
            <Table.Tr bg="var(--panel)">
              <Table.Th colSpan={4} py={6}>
                {section}
              </Table.Th>
            </Table.Tr>
            {shoots.map((shoot) => (
              <Table.Tr key={shoot.id}>
                <Table.Td w={160}>{formatDate(shoot.date)}</Table.Td>
                <Table.Td>
                  <Anchor component={Link} href={`/shoots/${shoot.id}/schedule`} fw={600}>
                    {shoot.title}
                  </Anchor>
                </Table.Td>
                <Table.Td c="dimmed">
                  {line(SHOOT_TYPE_LABELS[shoot.type], dayLabel(shoot), shoot.sample && 'Sample')}
                </Table.Td>
                <Table.Td w={110}>
                  <StatusBadge shoot={shoot} />
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        ))}
      </Table>
      <Modal title="New shoot" opened={creating} onClose={close}>
        <NewShootForm />
      </Modal>
    </Page>
  );
}
