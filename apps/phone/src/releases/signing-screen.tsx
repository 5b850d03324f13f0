import { usePreventRemove } from '@react-navigation/native';
import { discardDrafts, loadDrafts, type SigningDraft } from '@shootday/client';
import { useClient } from '@shootday/client/react';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { Button, Empty, Screen, Stack, Text } from '../kit';
import type { ShootScreen } from '../navigation/routes';
import { SigningForm } from './signing-form';

type Stage =
  | { name: 'opening' | 'stopped' | 'signed' }
  | { name: 'filling'; draft: SigningDraft }
  | { name: 'leaving'; open?: string };

/** A stranger holds the phone: there are no tabs, Back does nothing, and only a button for the crew leads into the app. */
export function SigningScreen({ route, navigation }: ShootScreen<'Signing'>): ReactNode {
  const { releaseId } = route.params;
  const { store } = useClient();
  const [stage, setStage] = useState<Stage>({ name: 'opening' });
  const fill = useCallback(async () => {
    const draft = (await loadDrafts(store)).find(({ id }) => id === releaseId);
    setStage(draft ? { name: 'filling', draft } : { name: 'leaving' });
  }, [store, releaseId]);
  useEffect(() => void fill(), [fill]);

  usePreventRemove(stage.name !== 'leaving', () => undefined);
  useEffect(() => {
    if (stage.name === 'leaving') navigation.popTo('Tabs', { screen: 'Releases', params: { open: stage.open } });
  }, [stage, navigation]);

  if (stage.name === 'filling')
    return (
      <SigningForm
        begun={stage.draft}
        onSigned={() => setStage({ name: 'signed' })}
        onStop={() => setStage({ name: 'stopped' })}
      />
    );
  if (stage.name === 'signed')
    return (
      <Screen
        footer={
          <Button
            kind="quiet"
            colour="soft"
            label="Crew: back to Releases"
            onPress={() => setStage({ name: 'leaving', open: releaseId })}
          />
        }
      >
        <Empty icon={Smartphone} title="Thank you. Please hand the phone back.">
          <Text kind="figure" colour="green" role="status">
            Signed ✓
          </Text>
        </Empty>
      </Screen>
    );
  return (
    stage.name === 'stopped' && (
      <Screen
        footer={
          <Stack gap="none">
            <Button
              kind="quiet"
              colour="soft"
              label="Crew: keep it for later"
              onPress={() => setStage({ name: 'leaving' })}
            />
            <Button
              kind="quiet"
              colour="red"
              label="Crew: discard it"
              onPress={() => discardDrafts(store, releaseId).then(() => setStage({ name: 'leaving' }))}
            />
          </Stack>
        }
      >
        <Empty
          icon={CirclePause}
          title="Nothing has been signed."
          hint="Go back to the form, or hand the phone to the crew."
        >
          <Button kind="solid" label="Back to the form" onPress={fill} />
        </Empty>
      </Screen>
    )
  );
}
