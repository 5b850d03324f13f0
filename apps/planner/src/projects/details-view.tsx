import { NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { useIsOneOf } from '@shootday/client/react';
import {
  count,
  currencyOf,
  membersWith,
  OWNERS,
  orBlank,
  PRODUCERS,
  presetsOf,
  STAFF,
  TypedMinutes,
  TypedNumber,
  USUAL_MINUTES_PER_PAGE,
  USUAL_MOVE_MINUTES,
  validate,
} from '@shootday/core';
import type { ComponentProps, ReactNode } from 'react';
import { MakeUpInput } from '../callsheet/make-up-input';
import { DialogButton } from '../kit/dialog-button';
import { SavedInput } from '../kit/saved-input';
import { Section } from '../kit/section';
import { CurrencySelect, TimeZoneSelect } from '../kit/selects';
import { InviteForm } from '../members/invite-form';
import { useLoadedWorkspace } from '../members/workspace-context';
import { attempt, useDispatch } from '../sync/use-act';
import { OvertimeSteps } from '../time-cards/rates-button';
import { BillingInputs, StandingNotes } from './detail-inputs';
import { useOpenProject, useSaveDetails } from './project-context';

export function DetailsView(): ReactNode {
  const workspace = useLoadedWorkspace();
  const project = useOpenProject();
  const dispatch = useDispatch();
  const producer = useIsOneOf(PRODUCERS);
  const owner = useIsOneOf(OWNERS);
  const { details, scenes, strips } = project;
  const { id } = details;
  const save = useSaveDetails();
  const figure = (
    field: 'minutesPerPage' | 'moveMinutes' | 'dropDays',
  ): Pick<ComponentProps<typeof SavedInput>, 'recordId' | 'value' | 'onSave'> => ({
    recordId: id,
    value: details[field]?.toString(),
    onSave: (text) =>
      save({ [field]: validate(orBlank(field === 'dropDays' ? TypedNumber : TypedMinutes), text, 'It') ?? null }),
  });
  const dayless = scenes
    .all()
    .filter((scene) => strips.where('sceneId', scene.id).every(({ progress }) => progress === 'moved'));
  return (
    <Stack maw={760} gap="xl">
      <Stack>
        <SavedInput
          label="Name"
          recordId={id}
          value={workspace.projects.get(id)?.name}
          onSave={(name) => dispatch('project.edit', { id, set: { name } })}
        />
        <BillingInputs />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <SavedInput
            label="Minutes to shoot a page"
            description="Scenes whose minutes you have not typed follow it."
            placeholder={String(USUAL_MINUTES_PER_PAGE)}
            {...figure('minutesPerPage')}
          />
          <SavedInput
            label="Minutes for a company move"
            description="A day loses them for each location after its first."
            placeholder={String(USUAL_MOVE_MINUTES)}
            {...figure('moveMinutes')}
          />
        </SimpleGrid>
        <SavedInput
          label="Drop cast after"
          description="Over a gap of this many days or more, an actor is dropped and not paid. Leave it blank to hold them throughout."
          {...figure('dropDays')}
        />
        <MakeUpInput />
        {producer && <OvertimeSteps />}
      </Stack>
      <Section title="A new day starts with" about="What is blank here comes from the project’s last day.">
        <SimpleGrid cols={{ base: 1, xs: 3 }}>
          <CurrencySelect
            disabled={!producer}
            value={currencyOf(workspace, project)}
            onChange={(currency) => attempt(() => save({ currency }))}
          />
          <TimeZoneSelect
            value={details.timeZone ?? null}
            clearable
            onChange={(timeZone) => attempt(() => save({ timeZone }))}
          />
          <NativeSelect
            label="Limits"
            data={[
              { value: '', label: '' },
              ...presetsOf(workspace).map((preset) => ({ value: preset.id, label: preset.name })),
            ]}
            value={details.presetId ?? ''}
            onChange={({ target }) => attempt(() => save({ presetId: target.value || null }))}
          />
        </SimpleGrid>
        <StandingNotes />
      </Section>
      <Section
        title="Who has this project"
        about={membersWith(workspace, STAFF, { projectId: id })
          .map(({ name }) => name)
          .join(', ')}
      >
        {owner && (
          <>
            <InviteForm projectIds={[id]} />
            <Text size="sm" c="dimmed">
              Someone whom you invite here gets this project alone.
            </Text>
          </>
        )}
      </Section>
      <DialogButton
        label="Remove the project and keep its days"
        title="Remove the project?"
        confirm="Remove the project"
        variant="light"
        color="red"
        size="sm"
        mr="auto"
        onConfirm={() => dispatch('project.remove', { id })}
      >
        <Text size="sm">
          Each day stays, as a shoot of its own. Its budget and details go with the project
          {dayless.length > 0 && `, and ${count(dayless.length, 'scene')} with no day`}.
        </Text>
      </DialogButton>
    </Stack>
  );
}
