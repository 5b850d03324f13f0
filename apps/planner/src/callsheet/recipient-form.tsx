import { Button, Group, Input, SegmentedControl, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { useCallLink } from '@shootday/client/react';
import {
  CALL_STATUSES,
  CALLSHEET_TEXT,
  type CallRecipient,
  EmailOrPhone,
  isMinor,
  line,
  PEOPLE_TEXT,
  phoneLink,
  reachOf,
  recipientOf,
  resendTo,
  SIGNING_LABELS,
  statusDetail,
} from '@shootday/core';
import { type ReactNode, use } from 'react';
import { z } from 'zod';
import { InviteButtons } from '../coverage/invite-buttons';
import { useSchemaForm } from '../kit/form';
import { LinkField } from '../kit/link-field';
import { LocalMailNote } from '../members/local-mail-note';
import { useClock, useDay } from '../shoots/day-context';
import { useAct, useMay } from '../sync/use-act';
import { DialogContext, useActAndClose } from './dialog';
import { MessageForm } from './messages';
import { MoveCallsForm } from './move-calls-form';

const Typed = z.object({ address: EmailOrPhone });

function Resend({ person }: { person: CallRecipient }): ReactNode {
  const actAndClose = useActAndClose();
  const form = useSchemaForm(Typed, { address: person.email ?? person.textTo ?? '' });
  return (
    <form onSubmit={form.onSubmit(({ address }) => resendTo(actAndClose, person, address))}>
      <Group align="start" gap="xs">
        <TextInput
          flex={{ base: '100%', xs: 1 }}
          label={isMinor(person.booking) ? SIGNING_LABELS.guardianContact : SIGNING_LABELS.signerContact}
          {...form.getInputProps('address')}
        />
        <Button type="submit" mt={{ xs: 25 }} flex={{ base: 1, xs: 'none' }}>
          Send to them
        </Button>
      </Group>
    </form>
  );
}

function PageLink({ person }: { person: CallRecipient }): ReactNode {
  const { url, problem } = useCallLink(useDay().shoot.id, person.send);
  return <LinkField label="Their page" url={url} error={problem} />;
}

export function RecipientForm({ id }: { id: string }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const act = useAct();
  const actAndClose = useActAndClose();
  const show = use(DialogContext);
  const mayChange = useMay('callsheet.send');
  const booking = day.bookings.get(id);
  if (!booking) return <Text>{PEOPLE_TEXT.removed}</Text>;
  const person = recipientOf(day, booking);
  const { status, affected, phone, email } = person;
  return (
    <Stack>
      <Text size="sm" c={status === 'failed' ? 'red' : 'dimmed'}>
        {line(`Call ${clock(booking.callTime)}`, CALL_STATUSES[status].label, statusDetail(person, clock))}
      </Text>
      {mayChange && <Resend person={person} />}
      {mayChange && phone && reachOf(day, booking).email && (
        <Input.Wrapper label={CALLSHEET_TEXT.reachBy}>
          <SegmentedControl
            fullWidth
            aria-label={CALLSHEET_TEXT.reachBy}
            value={booking.reachBy ?? 'mail'}
            data={Object.entries(CALLSHEET_TEXT.ways).map(([value, label]) => ({ value, label }))}
            onChange={(way) => act('booking.edit', { id, set: { reachBy: way as typeof booking.reachBy } })}
          />
        </Input.Wrapper>
      )}
      {!affected && <PageLink person={person} />}
      <SimpleGrid cols={1} spacing="xs">
        {phone && (
          <Button variant="default" component="a" href={phoneLink(phone)}>
            Ring {phone}
          </Button>
        )}
        {mayChange && affected && !email && !phone && (
          <Button variant="default" onClick={() => act('callsheet.send', { to: [id] })}>
            {CALLSHEET_TEXT.getLink}
          </Button>
        )}
        {mayChange && !affected && status !== 'confirmed' && (
          <Button variant="default" onClick={() => actAndClose('callsheet.confirmByPhone', { id })}>
            {CALLSHEET_TEXT.confirmByPhone}
          </Button>
        )}
        {mayChange && (
          <Button
            variant="default"
            onClick={() =>
              show({ title: CALLSHEET_TEXT.messageTo(booking.personName), content: <MessageForm booking={booking} /> })
            }
          >
            {CALLSHEET_TEXT.writeMessage}
          </Button>
        )}
        {mayChange && !day.shoot.calledOff && (
          <Button
            variant="default"
            onClick={() => show({ title: 'Move a call', content: <MoveCallsForm only={booking} /> })}
          >
            {CALLSHEET_TEXT.moveTheirCall}
          </Button>
        )}
        {day.shoot.type === 'event' && <InviteButtons shootId={day.shoot.id} booking={booking} />}
      </SimpleGrid>
      <LocalMailNote />
    </Stack>
  );
}
