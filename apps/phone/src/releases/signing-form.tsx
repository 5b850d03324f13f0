import { draftProblems, finishSigning, type SigningDraft, saveDraft } from '@shootday/client';
import { useClient, useTask, useWorkspace } from '@shootday/client/react';
import {
  dateIn,
  describeSigningProblems,
  type SigningField,
  type SigningProblems,
  TERMS_TITLES,
  termsFor,
  termsKindOf,
} from '@shootday/core';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Callout, HStack, Screen, Stack, TitleBar } from '../kit';
import { currentPosition, type Position } from '../platform/position';
import { useDay } from '../shoots/shoot-context';
import { useAttempt } from '../sync/take-back';
import { DetailsStep, SignatureStep, TermsStep } from './signing-steps';

const STEPS = {
  details: { number: 1, Fields: DetailsStep, onward: 'Read the terms', before: undefined },
  terms: { number: 2, Fields: TermsStep, onward: 'Go on to sign', before: 'details' },
  signature: { number: 3, Fields: SignatureStep, onward: 'Finish', before: 'terms' },
} as const;

// The status strip and the title bar. iOS moves the scroll view's insets by itself, and Android must be told.
const HEADERS_HEIGHT = 88;
const AFTER_LAYOUT_MS = 100;
const styles = StyleSheet.create({ fill: { flex: 1 } });

interface SigningFormProps {
  begun: SigningDraft;
  onSigned(): void;
  onStop(): void;
}

/** The form that a signer fills in. Every keystroke and stroke goes to the disk, so an interruption loses nothing. */
export function SigningForm({ begun, onSigned, onStop }: SigningFormProps): ReactNode {
  const client = useClient();
  const day = useDay();
  const workspace = useWorkspace();
  const insets = useSafeAreaInsets();
  const attempt = useAttempt();
  const { busy, error, run } = useTask();
  const [draft, setDraft] = useState(begun);
  const [problems, setProblems] = useState<SigningProblems>({});
  const [drawing, setDrawing] = useState(false);
  const [position, setPosition] = useState<Position>();
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void currentPosition().then(setPosition), []);
  useEffect(() => void attempt(() => saveDraft(client.store, draft)), [attempt, client, draft]);

  function change(fields: Partial<SigningDraft>): void {
    setDraft((earlier) => ({ ...earlier, ...fields }));
    setProblems((earlier) =>
      'step' in fields ? {} : Object.fromEntries(Object.entries(earlier).filter(([field]) => !(field in fields))),
    );
  }

  async function goOn(): Promise<void> {
    const found = draftProblems(draft, dateIn(client.now(), day.shoot.timeZone));
    const wrong = Object.keys(found) as SigningField[];
    setProblems(found);
    if (wrong.length > 0) {
      if (wrong.every((field) => field === 'consent' || field.startsWith('guardian')))
        setTimeout(() => scroll.current?.scrollToEnd(), AFTER_LAYOUT_MS);
    } else if (draft.step === 'details') {
      const terms = workspace && termsFor(workspace, day, termsKindOf(draft));
      // Consent and signatures belong to the terms that they were given for.
      change({
        step: 'terms',
        terms,
        ...(terms !== draft.terms && { consent: false, signature: undefined, guardianSignature: undefined }),
      });
    } else if (draft.step === 'terms') change({ step: 'signature' });
    else await finishSigning(client, draft, position).then(onSigned);
  }

  const { number, Fields, onward, before } = STEPS[draft.step];
  return (
    <Screen
      header={
        <TitleBar
          first
          title={TERMS_TITLES[termsKindOf(draft)]}
          detail={`Step ${number} of 3 · ${workspace?.settings.name}`}
        >
          <Button label="Stop" icon={X} iconOnly kind="quiet" colour="soft" onPress={onStop} />
        </TitleBar>
      }
      footer={
        <>
          <Callout colour="red">
            {error ?? (draft.step === 'details' ? undefined : describeSigningProblems(problems).join(' '))}
          </Callout>
          <HStack>
            {!!before && <Button grow label="Previous" onPress={() => change({ step: before })} />}
            <Button grow={2} kind="solid" label={onward} busy={busy} onPress={() => run(goOn)} />
          </HStack>
        </>
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        keyboardVerticalOffset={insets.top + HEADERS_HEIGHT}
        style={styles.fill}
      >
        <ScrollView
          key={draft.step}
          ref={scroll}
          scrollEnabled={!drawing}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <Stack padded gap="m">
            <Fields draft={draft} problems={problems} change={change} onDrawing={setDrawing} />
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
