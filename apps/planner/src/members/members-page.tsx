import { Anchor, Button, Group, Menu, NativeSelect, Table, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { COMMON_TEXT, fold, type Member, mailAddressOf, type Role, sortBy } from '@shootday/core';
import { Ellipsis } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Page } from '../kit/page';
import { SavedInput } from '../kit/saved-input';
import { useAct, useDispatch, useMay } from '../sync/use-act';
import { InviteForm, ROLE_OPTIONS } from './invite-form';
import { LocalMailNote } from './local-mail-note';
import { MemberProjects } from './member-projects';
import { useLoadedWorkspace } from './workspace-context';

function MemberRow({ member, editable }: { member: Member; editable: boolean }): ReactNode {
  const { id, name, role, invitationProblem } = member;
  const email = mailAddressOf(member);
  const act = useAct();
  const dispatch = useDispatch();
  const tell = (message: string) => (done: boolean) => done && notifications.show({ message });
  return (
    <Table.Tr>
      <Table.Td fw={600}>{name}</Table.Td>
      <Table.Td>
        {email ?? 'No email'}
        {invitationProblem && (
          <Text size="sm" c={invitationProblem.status === 'failed' ? 'red' : 'amber'}>
            Invitation {invitationProblem.status}: {invitationProblem.reason}
          </Text>
        )}
      </Table.Td>
      <Table.Td data-head="Phone">
        {editable ? (
          <SavedInput
            labelHidden
            recordId={id}
            label={`Phone of ${name}`}
            placeholder="To sign in by text"
            value={member.phone ?? ''}
            onSave={(phone) => dispatch('member.edit', { id, set: { phone: phone || null } })}
          />
        ) : (
          member.phone
        )}
      </Table.Td>
      <Table.Td>
        <MemberProjects member={member} editable={editable} />
      </Table.Td>
      <Table.Td data-line="last">
        <Group gap="xs" wrap="nowrap">
          <NativeSelect
            aria-label={`Role of ${name}`}
            flex={1}
            disabled={!editable}
            data={ROLE_OPTIONS}
            value={role}
            onChange={({ target }) => act('member.edit', { id, set: { role: target.value as Role } })}
          />
          {editable && (
            <Menu position="bottom-end">
              <Menu.Target>
                <Button variant="subtle" color="gray" px="xs" aria-label={COMMON_TEXT.moreFor(name)}>
                  <Ellipsis size={18} />
                </Button>
              </Menu.Target>
              <Menu.Dropdown>
                <Menu.Item
                  onClick={() =>
                    act('member.inviteAgain', { id }).then(
                      tell(`Another invitation will go to ${email ?? member.phone}.`),
                    )
                  }
                >
                  Send the invitation again
                </Menu.Item>
                <Menu.Item
                  onClick={() => act('member.signOut', { id }).then(tell(`${name} will have to sign in again.`))}
                >
                  Sign out everywhere, for a lost phone
                </Menu.Item>
                <Menu.Item c="red" onClick={() => act('member.remove', { id })}>
                  Remove from the workspace
                </Menu.Item>
              </Menu.Dropdown>
            </Menu>
          )}
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

export function MembersPage(): ReactNode {
  const mayManage = useMay('member.edit');
  const members = sortBy(
    useLoadedWorkspace()
      .members.all()
      .filter(({ uninvited }) => !uninvited),
    ({ name }) => fold(name),
  );
  return (
    <Page
      title="Members"
      about="Only members can sign in. Crew and talent need no account to confirm a call or sign a release."
    >
      {mayManage && <InviteForm />}
      <Table className="stacked" style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Name</Table.Th>
            <Table.Th>Email</Table.Th>
            <Table.Th w={170}>Phone</Table.Th>
            <Table.Th>Projects</Table.Th>
            <Table.Th w={260}>Role</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {members.map((member) => (
            <MemberRow key={member.id} member={member} editable={mayManage} />
          ))}
        </Table.Tbody>
      </Table>
      {mayManage && (
        <Text size="sm" c="dimmed">
          A removed member’s name and email are kept until you{' '}
          <Anchor component={Link} href="/releases?view=person" underline="always" inherit>
            erase them
          </Anchor>
          .
        </Text>
      )}
      {mayManage && <LocalMailNote />}
    </Page>
  );
}
