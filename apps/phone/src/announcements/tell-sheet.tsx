import { useAnnouncementAudience } from '@shootday/client/react';
import { ANNOUNCEMENT_TEXT, AnnouncementText, including, line, orderedBookings, without } from '@shootday/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button, ChoiceField, FormField, Sheet, Stack, TickBox, useSchemaForm } from '../kit';
import { LocalMailNote } from '../members/local-mail-note';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

const Typed = z.object({ message: AnnouncementText });

export function TellSheet(): ReactNode {
  const day = useDay();
  const act = useAct();
  const form = useSchemaForm(Typed, { message: '' });
  const { options, chosen, choose, picked, pick, bookingIds } = useAnnouncementAudience(day);
  const send = form.handleSubmit(({ message }) => act('announcement.send', { text: message, bookingIds }));
  return (
    <Sheet
      title={ANNOUNCEMENT_TEXT.title}
      detail={ANNOUNCEMENT_TEXT.about}
      footer={
        <Button
          kind="solid"
          label={ANNOUNCEMENT_TEXT.tell(bookingIds?.length)}
          disabled={bookingIds?.length === 0}
          onPress={send}
        />
      }
    >
      <Stack padded gap="m">
        <FormField form={form} name="message" label="Message" multiline autoFocus />
        <ChoiceField label={ANNOUNCEMENT_TEXT.whom} value={chosen} onChange={choose} options={options} />
        {picked && (
          <Stack gap="none">
            {orderedBookings(day).map(({ id, personName, role }) => (
              <TickBox
                key={id}
                label={line(personName, role)}
                value={picked.includes(id)}
                onChange={(ticked) => pick(ticked ? including(picked, id) : (without(picked, id) ?? []))}
              />
            ))}
          </Stack>
        )}
        <LocalMailNote />
      </Stack>
    </Sheet>
  );
}
