import { Button, MultiSelect, NativeSelect, Stack, Text, Textarea } from '@mantine/core';
import { useAnnouncementAudience } from '@shootday/client/react';
import { ANNOUNCEMENT_TEXT, AnnouncementText, line, orderedBookings } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useActAndClose } from '../callsheet/dialog';
import { useSchemaForm } from '../kit/form';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/day-context';

const Typed = z.object({ message: AnnouncementText });

export function TellForm(): ReactNode {
  const day = useDay();
  const actAndClose = useActAndClose();
  const form = useSchemaForm(Typed, { message: '' });
  const { options, chosen, choose, picked, pick, bookingIds } = useAnnouncementAudience(day);
  return (
    <form onSubmit={form.onSubmit(({ message }) => actAndClose('announcement.send', { text: message, bookingIds }))}>
      <Stack>
        <Text size="sm">{ANNOUNCEMENT_TEXT.about}</Text>
        <Textarea label="Message" autosize minRows={2} data-autofocus {...form.getInputProps('message')} />
        <NativeSelect
          label={ANNOUNCEMENT_TEXT.whom}
          value={chosen}
          onChange={({ target }) => choose(target.value)}
          data={Object.entries(options).map(([value, label]) => ({ value, label }))}
        />
        {picked && (
          <MultiSelect
            label="People"
            searchable
            value={picked}
            onChange={pick}
            data={orderedBookings(day).map(({ id, personName, role }) => ({
              value: id,
              label: line(personName, role),
            }))}
          />
        )}
        <LocalMailNote />
        <Button type="submit" ml="auto" disabled={bookingIds?.length === 0}>
          {ANNOUNCEMENT_TEXT.tell(bookingIds?.length)}
        </Button>
      </Stack>
    </form>
  );
}
