import { TextInput } from '@mantine/core';
import { SIGNING_LABELS } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { DialogButton } from '../kit/dialog-button';
import { LocalMailNote } from '../members/local-mail-note';

interface MailButtonProps {
  label: string;
  title: string;
  confirm: string;
  about: string;
  takesPhone?: boolean;
  /** Offered until someone types another, so that it follows a correction made elsewhere. */
  address: string | undefined;
  onSend(email: string): Promise<unknown>;
}

/** Checks where one person's mail goes, and sends it. */
export function MailButton({ about, takesPhone, address = '', onSend, ...words }: MailButtonProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const email = typed ?? address;
  return (
    <DialogButton {...words} aria-label={words.title} onConfirm={() => onSend(email).then(() => setTyped(undefined))}>
      <TextInput
        label={takesPhone ? SIGNING_LABELS.signerContact : 'Email'}
        description={about}
        inputMode="email"
        data-autofocus
        value={email}
        onChange={({ target }) => setTyped(target.value)}
      />
      <LocalMailNote />
    </DialogButton>
  );
}
