import { useShooterInvitation } from '@shootday/client/react';
import { type Booking, INVITATION_WAYS } from '@shootday/core';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShareIcon from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Row } from '../kit';
import { useShootId } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { openSms, shareOrCopy } from '../texts/text-apps';

export function InviteRows({ booking }: { booking: Booking }): ReactNode {
  const { ways, invite, outcome, message } = useShooterInvitation(useShootId(), booking);
  const attempt = useAttempt();
  const [copied, setCopied] = useState(false);
  const { phone } = booking;
  if (!message)
    return ways.map((by, index) => (
      <Row
        key={by}
        icon={UserPlus}
        title={INVITATION_WAYS[by]}
        detail={index === 0 ? outcome : undefined}
        onPress={() => invite(by)}
      />
    ));
  return (
    <>
      {!!phone && (
        <Row
          icon={MessageSquare}
          title="Text their invitation"
          onPress={() => attempt(() => openSms(phone, message))}
        />
      )}
      <Row
        icon={ShareIcon}
        title="Share their invitation"
        detail={copied ? 'Copied.' : 'It signs in whoever opens it first.'}
        onPress={() => attempt(() => shareOrCopy(message).then(setCopied))}
      />
    </>
  );
}
