import { Alert, Button, Stack, Text } from '@mantine/core';
import { STARTING_TERMS, TERMS_FIELDS, TERMS_KINDS, TERMS_TITLES, termsTemplate } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useAct, useDispatch, useMay } from '../sync/use-act';

export function TermsEditor(): ReactNode {
  const workspace = useLoadedWorkspace();
  const act = useAct();
  const dispatch = useDispatch();
  const editable = useMay('releaseTerms.set');
  return (
    <Stack maw={800} gap="lg">
      <Alert role="note" color="amber" title="Have a lawyer read these before you rely on them">
        The starting texts are plain examples, not legal advice. The law on likeness, minors and personal data differs
        from place to place.
      </Alert>
      <Text size="sm" c="dimmed">
        {TERMS_FIELDS.join(', ')} are filled in from the shoot. A signed release keeps the words that were signed,
        whatever you change here.
      </Text>
      {TERMS_KINDS.map((kind) => (
        <div key={kind}>
          <SavedInput
            multiline
            label={TERMS_TITLES[kind]}
            disabled={!editable}
            value={termsTemplate(workspace, kind)}
            onSave={(text) => dispatch('releaseTerms.set', { kind, text })}
          />
          {editable && termsTemplate(workspace, kind) !== STARTING_TERMS[kind] && (
            <Button
              variant="subtle"
              size="xs"
              mt={4}
              onClick={() => act('releaseTerms.set', { kind, text: STARTING_TERMS[kind] })}
            >
              Go back to the starting text
            </Button>
          )}
        </div>
      ))}
    </Stack>
  );
}
