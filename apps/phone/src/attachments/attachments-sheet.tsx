import { printSides } from '@shootday/client';
import { useClient, useLive, useTask } from '@shootday/client/react';
import {
  type ArgsOf,
  ATTACHMENT_TEXT,
  type Attachment,
  attachmentName,
  audienceText,
  DocumentRef,
  fileText,
  line,
  orderedAttachments,
  outdatedSides,
  PDF,
  sidesLabel,
} from '@shootday/core';
import FileText from 'lucide-react-native/icons/file-text';
import Picture from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { Button, Callout, Row, Sheet, Stack, Text, useSheets } from '../kit';
import { pickFile } from '../platform/pick-file';
import { useDay, useDaysProject, useMay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';
import { AttachmentSheet } from './attachment-sheet';

function AttachmentRow({ attachment }: { attachment: Attachment }): ReactNode {
  const { open } = useSheets();
  const { id, name, file } = attachment;
  const isHere = useLive(({ files }) => files.holds(file));
  return (
    <Row
      icon={file.contentType === PDF ? FileText : Picture}
      title={name}
      detail={line(fileText(file), audienceText(useDay(), attachment))}
      onPress={() => open(<AttachmentSheet id={id} />)}
    >
      <Text kind="small" colour={isHere ? 'green' : 'amber'}>
        {isHere ? 'Opens with no signal' : 'Not on this phone yet'}
      </Text>
    </Row>
  );
}

export function AttachmentsSheet(): ReactNode {
  const client = useClient();
  const day = useDay();
  const act = useAct();
  const { busy, error, run } = useTask();
  const mayAttach = useMay('attachment.add');
  const project = useDaysProject();
  const sidesButton = sidesLabel(day, project);
  const attach = (args: ArgsOf<'attachment.add'>): Promise<boolean> => act('attachment.add', args, { stay: true });
  async function attachFile(): Promise<void> {
    const picked = await pickFile(DocumentRef.shape.contentType.options);
    if (!picked) return;
    const { name, type, bytes } = picked;
    const file = await (type === PDF ? client.files.addPdf(bytes) : client.files.add(bytes, type));
    await attach({ id: client.newId(), name: attachmentName(name), file });
  }
  return (
    <Sheet title={ATTACHMENT_TEXT.title} detail={ATTACHMENT_TEXT.about}>
      {orderedAttachments(day).map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {mayAttach && (
        <Stack padded>
          <Callout colour="amber">{outdatedSides(day, project) && ATTACHMENT_TEXT.outdatedSides}</Callout>
          <Callout colour="red">{error}</Callout>
          <Button icon={Paperclip} label={ATTACHMENT_TEXT.attach} onPress={() => void run(attachFile)} />
          {sidesButton && (
            <Button
              label={sidesButton}
              disabled={busy}
              onPress={() => run(async () => attach(await printSides(client, day)))}
            />
          )}
        </Stack>
      )}
    </Sheet>
  );
}
