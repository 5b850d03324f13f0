import { AccountProvider, useAccount, useForgetLink } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { LargeTextProvider, ThemeProvider, ToastProvider, useTheme } from './kit';
import { SignInScreen } from './members/sign-in-screen';
import { Navigator } from './navigation/navigator';
import { platform } from './platform/device';

function Entrance(): ReactNode {
  const { loading, client } = useAccount();
  useForgetLink(client !== undefined);
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: useTheme().ground }}>
      {client ? <Navigator /> : !loading && <SignInScreen />}
    </SafeAreaView>
  );
}

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <AccountProvider brief platform={platform}>
          <ToastProvider>
            <LargeTextProvider>
              <Entrance />
            </LargeTextProvider>
          </ToastProvider>
        </AccountProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
