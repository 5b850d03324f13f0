import { Alert, Anchor, Button, Modal, Stack, Text } from '@mantine/core';
import { useClient } from '@shootday/client/react';
import { SIGN_IN_MINUTES } from '@shootday/core';
import { Smartphone } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { QrCode } from '../kit/qr-code';
import { attempt } from '../sync/use-act';

export function PhoneLinkButton(): ReactNode {
  const { api } = useClient();
  const [link, setLink] = useState<{ url: string }>();
  return (
    <>
      <Button
        variant="subtle"
        color="gray"
        size="compact-sm"
        leftSection={<Smartphone size={16} />}
        onClick={() => attempt(async () => setLink(await api.post('auth/phone-link')))}
      >
        Phone app
      </Button>
      <Modal title="Open the phone app" opened={link !== undefined} onClose={() => setLink(undefined)}>
        {link && (
          <Stack align="center">
            {new URL(link.url).hostname === 'localhost' ? (
              <Alert>
                Only this computer can reach Shootday. Start it with “--lan” to sign in on your phone with a QR code.
              </Alert>
            ) : (
              <>
                <QrCode url={link.url} />
                <Text size="sm" ta="center">
                  Scan it with your own phone. It signs in as you, once, within {SIGN_IN_MINUTES} minutes.
                </Text>
              </>
            )}
            <Anchor href="/app/" target="_blank">
              Open the phone app in this browser
            </Anchor>
          </Stack>
        )}
      </Modal>
    </>
  );
}
