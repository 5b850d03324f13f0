import { useAccount, useServerInfo, useSignIn } from '@shootday/client/react';
import { LOCAL_MAIL_NOTE, SIGN_IN_TEXT } from '@shootday/core';
import { useLinkingURL } from 'expo-linking';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Linking, ScrollView, StyleSheet } from 'react-native';
import { Button, Callout, Field, Icon, SPACE, Stack, Text } from '../kit';
import { servedFrom } from '../platform/device';
import { InstallGuide } from './install-guide';
import { serverAddress } from './server-address';

const styles = StyleSheet.create({
  screen: { flex: 1 },
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.l,
    padding: SPACE.xl,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
  },
});
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** `fragment` is what followed the # in the link that opened the app: an invitation, a mailed link or a QR code. */
function SignInForm({ fragment }: { fragment: string }): ReactNode {
  const given = new URLSearchParams(fragment);
  const { ended } = useAccount();
  const [server, setServer] = useState(servedFrom ?? given.get('server') ?? ended?.session?.serverUrl ?? '');
  const [link, setLink] = useState(given.get('link'));
  const [code, setCode] = useState('');
  const flow = useSignIn('phone', () => serverAddress(server), given.get('email') ?? undefined);
  const localMail = useServerInfo(flow.askingCode ? serverAddress(server) : undefined)?.localMail;
  const problem = <Callout colour="red">{flow.error ?? ended?.message}</Callout>;
  const handOver = !!servedFrom && !!fragment && (
    <Button
      label="Open in the installed app"
      kind="quiet"
      onPress={() => Linking.openURL(`shootday://app/sign-in#server=${encodeURIComponent(server)}&${fragment}`)}
    />
  );

  if (link) {
    return (
      <>
        <Text colour="soft">This link signs you in to {server} on this phone.</Text>
        {problem}
        <Button label={SIGN_IN_TEXT.signIn} kind="solid" busy={flow.busy} onPress={() => flow.followLink(link)} />
        <Button label={SIGN_IN_TEXT.codeInstead} kind="quiet" onPress={() => setLink(null)} />
        {handOver}
      </>
    );
  }
  if (flow.askingCode) {
    return (
      <>
        <Text colour="soft">{SIGN_IN_TEXT.typeCode(flow.email)}</Text>
        <Field
          key="code"
          label="Code"
          value={code}
          onChangeText={setCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => flow.enterCode(code)}
        />
        {problem}
        <Button label={SIGN_IN_TEXT.signIn} kind="solid" busy={flow.busy} onPress={() => flow.enterCode(code)} />
        <Button label={SIGN_IN_TEXT.anotherCode} kind="quiet" onPress={() => flow.setAskingCode(false)} />
        {localMail && <Callout>{LOCAL_MAIL_NOTE}</Callout>}
      </>
    );
  }
  return (
    <>
      {!servedFrom && (
        <Field
          label="Server address"
          placeholder="Type it, or paste your invitation link"
          value={server}
          onChangeText={setServer}
          inputMode="url"
          {...VERBATIM}
        />
      )}
      <Field
        label={SIGN_IN_TEXT.address}
        value={flow.email}
        onChangeText={flow.setEmail}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={flow.sendCode}
        {...VERBATIM}
      />
      {problem}
      <Button label={SIGN_IN_TEXT.sendCode} kind="solid" busy={flow.busy} onPress={flow.sendCode} />
      <Button label={SIGN_IN_TEXT.haveCode} kind="quiet" onPress={() => flow.setAskingCode(true)} />
      {handOver}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const fragment = useLinkingURL()?.split('#')[1] ?? '';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <Stack>
          <Icon of={Clapperboard} colour="accent" size={44} />
          <Text kind="figure" role="heading">
            Shootday
          </Text>
          <Text colour="soft">Run the day, with or without signal.</Text>
        </Stack>
        <InstallGuide />
        <SignInForm key={fragment} fragment={fragment} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
