import { type Release, signerQuestion } from '@shootday/core';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { Callout, Row, Stack } from '../kit';
import { useDay } from '../shoots/shoot-context';
import { useAct } from '../sync/use-act';

/** Asks about a release that was signed in another name than its booking's. */
export function SignerQuestion({ release }: { release: Release }): ReactNode {
  const act = useAct();
  const question = signerQuestion(useDay(), release);
  if (!question) return null;
  return (
    <>
      <Stack padded>
        <Callout colour="amber">{question.title}</Callout>
      </Stack>
      {question.answers.map(({ samePerson, label, detail }) => (
        <Row
          key={label}
          icon={samePerson ? UserCheck : UserX}
          title={label}
          detail={detail}
          onPress={() => act('release.confirmSigner', { id: release.id, samePerson }, { stay: true })}
        />
      ))}
    </>
  );
}
