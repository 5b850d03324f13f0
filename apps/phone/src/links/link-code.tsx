import { useClient } from '@shootday/client/react';
import { COMMON_TEXT, messageOf } from '@shootday/core';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Callout, QrCode, Stack } from '../kit';
import { shareLink } from '../platform/share-link';

const styles = StyleSheet.create({ awaited: { height: 260 } });
const THIS_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1)[:/]/;

interface LinkCodeProps {
  ask(): Promise<{ url: string }>;
  /** What to offer when the server cannot give a code. */
  instead?: ReactNode;
}

/** A guest's link as a QR code, to scan or to send. The server signs it, so it needs a connection. `ask` is called once. */
export function LinkCode({ ask: firstAsk, instead }: LinkCodeProps): ReactNode {
  const client = useClient();
  const [ask] = useState(() => firstAsk);
  const [{ url, error, copied }, setState] = useState<{ url?: string; error?: string; copied?: boolean }>({});
  const fetchLink = useCallback(() => {
    setState({});
    client
      .flush()
      .then(ask)
      .then(setState, (failure) => setState({ error: messageOf(failure) }));
  }, [client, ask]);
  useEffect(fetchLink, [fetchLink]);

  if (error)
    return (
      <Stack>
        <Callout colour="red">{error}</Callout>
        <Button label={COMMON_TEXT.tryAgain} onPress={fetchLink} />
        {instead}
      </Stack>
    );
  if (!url) return <ActivityIndicator aria-label="Making the code" style={styles.awaited} />;
  return (
    <Stack>
      <QrCode url={url} />
      {THIS_COMPUTER.test(url) && (
        <Callout colour="amber">Other phones cannot reach this server. Start it with --lan, or set PUBLIC_URL.</Callout>
      )}
      <Button
        kind="quiet"
        icon={Share}
        label={copied ? 'Link copied' : 'Share the link'}
        onPress={async () => setState({ url, copied: await shareLink(url) })}
      />
    </Stack>
  );
}
