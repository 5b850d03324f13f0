import { orBlank, TypedMinutes, USUAL_MAKE_UP_MINUTES, validate } from '@shootday/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useOpenProject, useSaveDetails } from '../projects/project-context';

export function MakeUpInput(): ReactNode {
  const { id, makeUpMinutes } = useOpenProject().details;
  const save = useSaveDetails();
  return (
    <SavedInput
      label="Minutes for make-up and wardrobe"
      description="Cast are called this long before their first scene. For one actor, fill in “Make-up takes” in their row."
      placeholder={String(USUAL_MAKE_UP_MINUTES)}
      recordId={id}
      value={makeUpMinutes?.toString()}
      onSave={(text) => save({ makeUpMinutes: validate(orBlank(TypedMinutes), text, 'It') ?? null })}
    />
  );
}
