import { useNavigation } from '@react-navigation/native';
import { COMMON_TEXT } from '@shootday/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button, Empty, Page, Screen } from '../kit';

export function ScreenFault({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <Page>
        <Empty icon={TriangleAlert} title="This screen could not be shown. Your changes are safe." hint={String(error)}>
          <Button kind="solid" label={COMMON_TEXT.tryAgain} onPress={resetErrorBoundary} />
          {navigation.canGoBack() && <Button label="Go back" onPress={navigation.goBack} />}
        </Empty>
      </Page>
    </Screen>
  );
}
