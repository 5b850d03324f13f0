import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { SavedInput } from '../kit/saved-input';
import { useOpenProject, useSaveDetails } from './project-context';

const BILLING = { client: 'Client', agency: 'Agency', number: 'Project number', purchaseOrder: 'Purchase order' };
const NOTES = { generalNote: 'General note', safetyNote: 'Safety note', radioNote: 'Radio channels' };

function DetailInputs({ labels }: { labels: typeof BILLING | typeof NOTES }): ReactNode {
  const { details } = useOpenProject();
  const save = useSaveDetails();
  return Object.entries(labels).map(([field, label]) => (
    <SavedInput
      key={field}
      label={label}
      recordId={details.id}
      multiline={labels === NOTES}
      value={details[field as keyof typeof BILLING]}
      onSave={(text) => save({ [field]: text.trim() || null })}
    />
  ));
}

export function BillingInputs(): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }}>
      <DetailInputs labels={BILLING} />
    </SimpleGrid>
  );
}

export const StandingNotes = (): ReactNode => <DetailInputs labels={NOTES} />;
