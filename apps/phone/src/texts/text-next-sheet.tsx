import { useTextLinks } from '@shootday/client/react';
import {
  count,
  groupChatMessage,
  type HandText,
  line,
  readPhone,
  textsByHand,
  type WorkspaceSettings,
} from '@shootday/core';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow, Callout, Row, Sheet, Stack, Text } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { useAct } from '../sync/use-act';
import { openSms, openWhatsApp, shareOrCopy } from './text-apps';

export function GroupChatRow({ settings }: { settings: WorkspaceSettings }): ReactNode {
  const day = useDay();
  const attempt = useAttempt();
  const [copied, setCopied] = useState(false);
  return (
    <Row
      icon={Users}
      title="One message for a group chat"
      detail={copied ? 'Copied.' : 'Everyone’s call and place, with nobody’s link.'}
      onPress={() => attempt(() => shareOrCopy(groupChatMessage(settings, day)).then(setCopied))}
    />
  );
}

/** No messaging app says whether its message was sent. */
function DidItGoSheet({ text: { name, done }, onAnswer }: { text: HandText; onAnswer(): void }): ReactNode {
  const act = useAct();
  async function record(): Promise<void> {
    await act('batch', { summary: `Text ${name}`.slice(0, 200), actions: [done] }, { stay: true });
    onAnswer();
  }
  return (
    <Sheet
      title={`Did you send it to ${name}?`}
      detail="They stay on the list until you say so."
      footer={
        <ButtonRow>
          <Button grow={1} label="Not sent" onPress={onAnswer} />
          <Button grow={1} kind="solid" label="I sent it" onPress={record} />
        </ButtonRow>
      }
    />
  );
}

/** With no provider, texts go from this phone, one person at a time. */
export function TextNextSheet({ settings }: { settings: WorkspaceSettings }): ReactNode {
  const day = useDay();
  const attempt = useAttempt();
  const [opened, setOpened] = useState<HandText>();
  const [skipped, setSkipped] = useState<string[]>([]);
  const left = textsByHand(settings, day).filter(({ id }) => !skipped.includes(id));
  const { url, loading } = useTextLinks(day.shoot.id, left);
  const [next] = left;
  if (opened) return <DidItGoSheet text={opened} onAnswer={() => setOpened(undefined)} />;
  if (!next)
    return (
      <Sheet title="Nobody is left to text." detail={skipped.length > 0 ? `You skipped ${skipped.length}.` : undefined}>
        <GroupChatRow settings={settings} />
      </Sheet>
    );

  const body = next.body(url);
  const waits = loading || (next.needsLink && !url);
  const withoutLink = next.needsLink
    ? 'A link to sign needs a connection.'
    : 'With no connection, it goes without their link.';
  const { number, doubt } = readPhone(next.phone, settings.country);
  async function send(openApp: () => Promise<unknown>): Promise<void> {
    if (await attempt(openApp)) setOpened(next);
  }
  return (
    <Sheet
      title={`Text ${next.name}`}
      detail={line(next.phone, `${count(left.length, 'person', 'people')} left`)}
      footer={
        <ButtonRow>
          <Button grow={2} label="Skip" onPress={() => setSkipped([...skipped, next.id])} />
          <Button
            grow={3}
            label="WhatsApp"
            disabled={waits || !number}
            onPress={() => send(() => openWhatsApp(number ?? '', body))}
          />
          <Button
            grow={3}
            kind="solid"
            icon={MessageSquare}
            label="SMS"
            disabled={waits}
            onPress={() => send(() => openSms(number ?? next.phone, body))}
          />
        </ButtonRow>
      }
    >
      <Stack padded>
        <Text>{body}</Text>
        <Callout colour="amber">{doubt && `This number ${doubt}.`}</Callout>
        <Callout>{loading || url ? undefined : withoutLink}</Callout>
      </Stack>
      <GroupChatRow settings={settings} />
    </Sheet>
  );
}
