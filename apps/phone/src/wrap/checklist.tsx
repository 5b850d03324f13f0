import { useClient, useWrapWarnings } from '@shootday/client/react';
import { WRAP_TEXT, type WrapWarning } from '@shootday/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Icon, Row, type RowProps, SectionHeading, Sheet, Stack, Text, useSheets } from '../kit';
import { useGo } from '../navigation/use-go';
import { useDay, useShootId } from '../shoots/shoot-context';
import { CheckOutSheet } from '../time-cards/check-out-sheet';

const LOOKS: Record<WrapWarning['weight'], Pick<RowProps, 'icon' | 'colour'>> = {
  blocks: { icon: OctagonX, colour: 'red' },
  warns: { icon: TriangleAlert, colour: 'amber' },
  reminds: { icon: Info, colour: 'soft' },
};

function QuietPhonesSheet({ message }: { message: string }): ReactNode {
  return (
    <Sheet title="Phones that are offline">
      <Stack padded>
        <Text>{message}</Text>
        <Text>
          Ask them to open Shootday where there is signal. Whatever reaches a locked day is held, and a producer can
          reopen the day on the web to apply it.
        </Text>
      </Stack>
    </Sheet>
  );
}

/** A warning, which leads to where it is put right. */
export function WarningRow({ warning: { kind, weight, message, blockId = '' } }: { warning: WrapWarning }): ReactNode {
  const { api } = useClient();
  const shootId = useShootId();
  const go = useGo();
  const sheets = useSheets();
  const toBlock = (): void => go('Block', { blockId });
  const toBudget = (): void => go('Tabs', { screen: 'Budget' });
  const toReleases = (): void => go('Tabs', { screen: 'Releases' });
  const fixes: Record<WrapWarning['kind'], () => unknown> = {
    pending_changes: toBudget,
    client_declined: toBudget,
    open_take: toBlock,
    must_get_left: toBlock,
    scenes_owed: toBlock,
    scenes_unshot: toBlock,
    unsigned: toReleases,
    signer_differs: toReleases,
    files_waiting: toReleases,
    talent_without_release: toReleases,
    quiet_phones: () => sheets.open(<QuietPhonesSheet message={message} />),
    held_changes: () => Linking.openURL(api.url(`/plan/shoots/${shootId}/wrap`)),
    not_checked_out: () => sheets.open(<CheckOutSheet />),
    not_checked_in: () => go('CheckIn'),
  };
  function fix(): void {
    sheets.close();
    fixes[kind]();
  }
  const [title = message, ...names] = message.split(': ');
  return (
    <Row {...LOOKS[weight]} title={title} trailing={<Icon of={ChevronRight} colour="soft" />} onPress={fix}>
      {names.length > 0 && (
        <Text kind="small" colour="soft">
          {names.join(': ')}
        </Text>
      )}
    </Row>
  );
}

export function Checklist(): ReactNode {
  const warnings = useWrapWarnings(useDay());
  return (
    <>
      <SectionHeading title={WRAP_TEXT.checklist} />
      {warnings.map((warning) => (
        <WarningRow key={warning.kind} warning={warning} />
      ))}
      {warnings.length === 0 && <Row icon={CircleCheck} colour="green" title={WRAP_TEXT.nothingOpen} />}
    </>
  );
}
