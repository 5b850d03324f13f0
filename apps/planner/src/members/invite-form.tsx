import { Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { type Member, MemberFields, Name, orBlank, ROLE_LABELS, ROLE_POWERS, ROLES } from '@shootday/core';
import type { ReactNode } from 'react';
import { useSchemaForm } from '../kit/form';
import { useAct } from '../sync/use-act';

const Invitation = MemberFields.extend({ name: orBlank(Name) });
export const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

/** From inside a project, the invitation is for that one. */
export function InviteForm({ projectIds }: Pick<Member, 'projectIds'>): ReactNode {
  const client = useClient();
  const act = useAct();
  const form = useSchemaForm(Invitation, { name: '', email: '', role: 'ad' });
  const invite = form.onSubmit(async (member) => {
    if (await act('member.invite', { ...member, projectIds, id: client.newId() }))
      form.setValues({ name: '', email: '' });
  });
  return (
    <form noValidate onSubmit={invite}>
      <Group align="start">
        <TextInput label="Email" type="email" flex={2} miw={200} {...form.getInputProps('email')} />
        <TextInput label="Name" flex={2} miw={160} {...form.getInputProps('name')} />
        <NativeSelect label="Role" data={ROLE_OPTIONS} {...form.getInputProps('role')} />
        <Button type="submit" mt={{ sm: 25 }} w={{ base: '100%', sm: 'auto' }}>
          Invite
        </Button>
      </Group>
      <Text size="sm" c="dimmed" mt={4}>
        {ROLE_LABELS[form.values.role]}: {ROLE_POWERS[form.values.role]}.
      </Text>
    </form>
  );
}
