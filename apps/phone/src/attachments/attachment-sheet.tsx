import { useClient, useTask } from '@shootday/client/react';
import {
  type Attachment,
  AttachmentFields,
  audienceEdit,
  audienceText,
  bytesOfDataUri,
  departmentChoices,
  extensionOf,
  line,
  orderedBookings,
  PDF,
  searchable,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { StoredImage } from '../files/stored-image';
import {
  Button,
  ButtonRow,
  Callout,
  FormField,
  SearchField,
  Sheet,
  Stack,
  TickBox,
  useSchemaForm,
  useSheets,
} from '../kit';
import { type PdfUse, presentFile } from '../platform/pdf';
import { useDay, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { useEdit } from '../sync/use-edit';

const MAX_LISTED = 20;
const Named = AttachmentFields.pick({ name: true });

const toggled = (list: string[], item: string, on: boolean): string[] =>
  on ? [...list, item] : list.filter((each) => each !== item);

function EditSheet({ attachment }: { attachment: Attachment }): ReactNode {
  const day = useDay();
  const act = useAct();
  const [departments, setDepartments] = useState(attachment.departments ?? []);
  const [bookingIds, setBookingIds] = useState(attachment.bookingIds?.filter((id) => day.bookings.get(id)) ?? []);
  const [query, setQuery] = useState('');
  const people = searchable(orderedBookings(day), ({ personName, role }) => line(personName, role))(query);
  const form = useSchemaForm(Named, { name: attachment.name });
  const edit = useEdit(attachment);
  const save = form.handleSubmit(({ name }) =>
    edit.save({ ...audienceEdit(departments, bookingIds), name }, (set) =>
      act('attachment.edit', { id: attachment.id, set }),
    ),
  );
  return (
    <Sheet
      title="Edit the attachment"
      warning={edit.warning}
      footer={<Button kind="solid" label="Save the attachment" onPress={save} />}
    >
      <Stack padded gap="xs">
        <FormField form={form} name="name" label="Name" />
        <Callout>Tick the departments or people who get it. With none ticked, everyone does.</Callout>
        {departmentChoices(day, attachment).map((name) => (
          <TickBox
            key={name}
            label={name}
            value={departments.includes(name)}
            onChange={(on) => setDepartments(toggled(departments, name, on))}
          />
        ))}
        <SearchField label="Find a person" value={query} onChange={setQuery} />
        {people.slice(0, MAX_LISTED).map(({ id, personName, role }) => (
          <TickBox
            key={id}
            label={line(personName, role)}
            value={bookingIds.includes(id)}
            onChange={(on) => setBookingIds(toggled(bookingIds, id, on))}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

export function AttachmentSheet({ id }: { id: string }): ReactNode {
  const { files } = useClient();
  const day = useDay();
  const act = useAct();
  const { open } = useSheets();
  const { busy, error, run } = useTask();
  const mayChange = useMay('attachment.edit');
  const attachment = day.attachments.get(id);
  if (!attachment) return <Sheet title="This attachment has been removed." />;
  const { name, file } = attachment;
  const { contentType } = file;
  const present = (use: PdfUse): Promise<void> =>
    run(async () =>
      presentFile(bytesOfDataUri(await files.uri(file)), fileName(name, extensionOf(contentType)), use, contentType),
    );
  return (
    <Sheet title={name} detail={audienceText(day, attachment)}>
      <Stack padded>
        {contentType !== PDF && (
          <StoredImage file={{ ...file, contentType }} label={name} style={{ width: '100%', aspectRatio: 1 }} />
        )}
        <Callout colour="red">{error}</Callout>
        <ButtonRow>
          {contentType === PDF && (
            <Button grow kind="solid" icon={Eye} label="View" disabled={busy} onPress={() => present('view')} />
          )}
          <Button grow icon={Share} label="Share" disabled={busy} onPress={() => present('share')} />
        </ButtonRow>
        {mayChange && (
          <Button label="Rename, or choose who gets it" onPress={() => open(<EditSheet attachment={attachment} />)} />
        )}
        <Button
          kind="quiet"
          colour="red"
          label="Remove it from the callsheet"
          onPress={() => act('attachment.remove', { id })}
        />
      </Stack>
    </Sheet>
  );
}
