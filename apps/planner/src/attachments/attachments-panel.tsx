import { ActionIcon, Box, Button, FileButton, Group, MultiSelect, Stack, Text } from '@mantine/core';
import { printSides } from '@shootday/client';
import { saveFile } from '@shootday/client/browser';
import { useClient, useLive, useProject, useTask } from '@shootday/client/react';
import {
  ATTACHMENT_TEXT,
  type Attachment,
  attachmentName,
  audienceEdit,
  bytesOfDataUri,
  count,
  DocumentRef,
  departmentChoices,
  extensionOf,
  fileText,
  isAttachedFor,
  isForEveryone,
  line,
  orderedAttachments,
  orderedBookings,
  outdatedSides,
  sidesLabel,
} from '@shootday/core';
import { fileName } from '@shootday/documents';
import { Download, Paperclip, ScrollText, Trash2 } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { Panel } from '../callsheet/panel';
import { addDocument } from '../files/image-field';
import { Problem } from '../kit/problem';
import { SavedInput } from '../kit/saved-input';
import { useDay } from '../shoots/day-context';
import { attempt, useAct, useDispatch, useMay } from '../sync/use-act';

const DEPARTMENT = 'department ';

function AudienceSelect({ attachment }: { attachment: Attachment }): ReactNode {
  const day = useDay();
  const act = useAct();
  const { id, name, departments = [], bookingIds = [] } = attachment;
  const chosen = [
    ...departments.map((each) => DEPARTMENT + each),
    ...bookingIds.filter((each) => day.bookings.get(each)),
  ];
  function choose(values: string[]): Promise<boolean> {
    const named = values.flatMap((value) => (value.startsWith(DEPARTMENT) ? value.slice(DEPARTMENT.length) : []));
    return act('attachment.edit', {
      id,
      set: audienceEdit(
        named,
        values.filter((value) => day.bookings.get(value)),
      ),
    });
  }
  return (
    <MultiSelect
      size="xs"
      aria-label={`Who gets ${name}`}
      placeholder={isForEveryone(attachment) ? 'For everyone. Or choose departments and people.' : 'Add someone'}
      searchable
      limit={100}
      disabled={!useMay('attachment.edit')}
      data={[
        {
          group: 'Departments',
          items: departmentChoices(day, attachment).map((label) => ({ value: DEPARTMENT + label, label })),
        },
        {
          group: 'People',
          items: orderedBookings(day).map((each) => ({ value: each.id, label: line(each.personName, each.role) })),
        },
      ]}
      value={chosen}
      onChange={choose}
    />
  );
}

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { files } = useClient();
  const act = useAct();
  const dispatch = useDispatch();
  const { id, name, file } = attachment;
  const uploading = useLive((client) => client.files.waiting.has(file.sha256));
  const readers = useDay()
    .bookings.all()
    .filter((booking) => isAttachedFor(attachment, booking)).length;
  const download = async (): Promise<void> =>
    saveFile(
      new File([bytesOfDataUri(await files.uri(file))], fileName(name, extensionOf(file.contentType)), {
        type: file.contentType,
      }),
    );
  return (
    <Stack gap={4} p="xs" bg="var(--panel)" bdrs="sm">
      <Group gap={4} wrap="nowrap" align="start">
        <Box flex={1}>
          <SavedInput
            size="xs"
            label="Attachment’s name"
            labelHidden
            recordId={id}
            value={name}
            onSave={(text) => dispatch('attachment.edit', { id, set: { name: text } })}
          />
        </Box>
        <ActionIcon variant="default" size={30} aria-label={`Download ${name}`} onClick={() => attempt(download)}>
          <Download size={14} />
        </ActionIcon>
        <ActionIcon
          variant="default"
          size={30}
          aria-label={`Remove ${name}`}
          onClick={() => act('attachment.remove', { id })}
        >
          <Trash2 size={14} />
        </ActionIcon>
      </Group>
      <AudienceSelect attachment={attachment} />
      <Text size="xs" c={readers > 0 ? 'dimmed' : 'amber'}>
        {line(fileText(file), `For ${count(readers, 'person', 'people')}`, uploading && 'Waiting to upload')}
      </Text>
    </Stack>
  );
}

export function AttachmentsPanel(): ReactNode {
  const client = useClient();
  const day = useDay();
  const dispatch = useDispatch();
  const { busy, error, run } = useTask();
  const forgetChoice = useRef<() => void>(null);
  const project = useProject(day.shoot.projectId);
  const [sidesButton, outdated] = [sidesLabel(day, project), outdatedSides(day, project)];
  const button = { size: 'xs', variant: 'default', disabled: !useMay('attachment.add') || busy };
  async function attachFiles(chosen: File[]): Promise<void> {
    forgetChoice.current?.();
    for (const each of chosen) {
      if (!DocumentRef.shape.contentType.safeParse(each.type).success)
        throw new Error(`${each.name} cannot be attached. Save it as a PDF, JPEG or PNG first.`);
      const file = await addDocument(client.files, each);
      await dispatch('attachment.add', { id: client.newId(), name: attachmentName(each.name), file });
    }
  }
  return (
    <Panel title={ATTACHMENT_TEXT.title} icon={Paperclip}>
      <Text size="sm" c="dimmed">
        {ATTACHMENT_TEXT.about}
      </Text>
      {orderedAttachments(day).map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {outdated && (
        <Text size="sm" fw={600} c="amber">
          {ATTACHMENT_TEXT.outdatedSides}
        </Text>
      )}
      <Group gap="xs">
        <FileButton
          multiple
          accept={DocumentRef.shape.contentType.options.join()}
          resetRef={forgetChoice}
          onChange={(chosen) => run(() => attachFiles(chosen))}
        >
          {(props) => (
            <Button {...button} {...props} leftSection={<Paperclip size={14} />}>
              {ATTACHMENT_TEXT.attach}
            </Button>
          )}
        </FileButton>
        {sidesButton && (
          <Button
            {...button}
            leftSection={<ScrollText size={14} />}
            onClick={() => run(async () => dispatch('attachment.add', await printSides(client, day)))}
          >
            {sidesButton}
          </Button>
        )}
      </Group>
      {error && <Problem>{error}</Problem>}
    </Panel>
  );
}
