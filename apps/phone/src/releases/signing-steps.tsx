import type { SigningDraft } from '@shootday/client';
import { CONSENT, describeProblem, SIGNING_LABELS, type SigningField, type SigningProblems } from '@shootday/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { PhotoField } from '../files/photo-field';
import { Button, Field, type FieldProps, HStack, RADIUS, Stack, Text, TickBox, themedStyles } from '../kit';
import { InkPad } from '../platform/ink-pad';

export interface StepProps {
  draft: SigningDraft;
  problems: SigningProblems;
  change(fields: Partial<SigningDraft>): void;
  onDrawing(drawing: boolean): void;
}

type Pad = 'signature' | 'guardianSignature';

const useStyles = themedStyles((theme) => ({
  // White at night too: the ink is black, as it will be on paper.
  pad: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 2,
    backgroundColor: '#ffffff',
    borderWidth: 1,
    borderColor: theme.soft,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  wrong: { borderColor: theme.red },
  padLabel: { flex: 1 },
}));

// The phone is the crew's, so it must not offer its owner's details or learn a stranger's.
const UNHELPED = { autoComplete: 'off', autoCorrect: false, importantForAutofill: 'no' } as const;
const NAME = { autoCapitalize: 'words' } as const;
const CONTACT = { inputMode: 'email', autoCapitalize: 'none', placeholder: 'An email address gets a copy' } as const;

/** Types the dashes of a date for someone who has only a number pad. */
function dashed(text: string): string {
  return text
    .replace(/\D/g, '')
    .slice(0, 8)
    .replace(/^(\d{4})(\d)/, '$1-$2')
    .replace(/(-\d\d)(\d)/, '$1-$2');
}

function TypedField({
  step,
  name,
  ...props
}: { step: StepProps; name: Exclude<SigningField, Pad | 'consent'> } & Partial<FieldProps>): ReactNode {
  const problem = step.problems[name];
  return (
    <Field
      label={SIGNING_LABELS[name]}
      value={step.draft[name] ?? ''}
      onChangeText={(text) => step.change({ [name]: name === 'birthDate' ? dashed(text) : text })}
      error={problem && describeProblem(SIGNING_LABELS[name], problem)}
      {...UNHELPED}
      {...props}
    />
  );
}

function SignatureField({
  step: { draft, problems, change, onDrawing },
  name,
}: {
  step: StepProps;
  name: Pad;
}): ReactNode {
  const styles = useStyles();
  const [clearings, setClearings] = useState(0);
  const label = SIGNING_LABELS[name];
  function clear(): void {
    change({ [name]: undefined });
    setClearings(clearings + 1);
  }
  return (
    <Stack gap="none">
      <HStack>
        <Text kind="smallStrong" colour={problems[name] ? 'red' : 'soft'} numberOfLines={2} style={styles.padLabel}>
          {name === 'signature' ? `${label} of ${draft.signerName}` : label}
        </Text>
        <Button kind="quiet" label="Clear" spoken={`Clear: ${label}`} onPress={clear} />
      </HStack>
      <View style={[styles.pad, !!problems[name] && styles.wrong]}>
        <InkPad
          key={clearings}
          label={label}
          startsWith={draft[name]}
          onDrawing={onDrawing}
          onChange={(png) => change({ [name]: png })}
        />
      </View>
    </Stack>
  );
}

export function DetailsStep(step: StepProps): ReactNode {
  const { draft, change } = step;
  const [more, setMore] = useState(Boolean(draft.address || draft.birthDate));
  const person = draft.kind === 'person';
  return (
    <>
      <TypedField step={step} name="signerName" {...NAME} {...(draft.isMinor && { label: 'Full name of the minor' })} />
      <TypedField step={step} name="signerContact" {...CONTACT} {...(draft.isMinor && { placeholder: 'Optional' })} />
      {person && (
        <TickBox
          label="This person is a minor (under 18)"
          value={draft.isMinor}
          disabled={draft.minorFixed}
          onChange={(isMinor) => change({ isMinor })}
        />
      )}
      {(more || !person) && (
        <TypedField step={step} name="address" label={person ? 'Address' : 'Address of the property'} />
      )}
      {more && person && <TypedField step={step} name="birthDate" inputMode="numeric" placeholder="YYYY-MM-DD" />}
      <PhotoField label="Add a photo (optional)" photo={draft.photo} onChange={(photo) => change({ photo })} />
      {!more && person && <Button kind="quiet" label="Add an address or date of birth" onPress={() => setMore(true)} />}
    </>
  );
}

export function TermsStep({ draft, change }: StepProps): ReactNode {
  return (
    <>
      <Text>{draft.terms}</Text>
      <TickBox label={CONSENT} value={draft.consent ?? false} onChange={(consent) => change({ consent })} />
    </>
  );
}

export function SignatureStep(step: StepProps): ReactNode {
  return (
    <>
      <SignatureField step={step} name="signature" />
      {step.draft.isMinor && (
        <>
          <Text kind="small" colour="soft">
            For a child too young to sign, the guardian signs both boxes.
          </Text>
          <TypedField step={step} name="guardianName" {...NAME} />
          <TypedField step={step} name="guardianContact" {...CONTACT} />
          <SignatureField step={step} name="guardianSignature" />
        </>
      )}
    </>
  );
}
