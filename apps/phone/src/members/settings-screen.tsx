import { unsentCount } from '@shootday/client';
import { useAccount, useClient, useLive, useWorkspace } from '@shootday/client/react';
import { count, line, mailAddressOf, ROLE_LABELS, SIGN_IN_NEEDS_SIGNAL, SIGN_IN_TEXT } from '@shootday/core';
import Check from 'lucide-react-native/icons/check';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import {
  appearance,
  Button,
  ChoiceField,
  Icon,
  Page,
  Row,
  Screen,
  SectionHeading,
  Sheet,
  Stack,
  Text,
  TickBox,
  TitleBar,
  usePreference,
  useSheets,
} from '../kit';
import type { RootScreen } from '../navigation/routes';
import { pushService } from '../platform/push';
import { displayOnSet } from '../takes/stay-awake';
import { NotificationSetting } from './notification-setting';

/** The server hears of a sign-out only once there is signal, so the device also ends its push itself. */
function useSignOut(): () => Promise<void> {
  const { signOut } = useAccount();
  return () => {
    pushService.unsubscribe().catch((error) => console.warn('Push could not be turned off.', error));
    return signOut();
  };
}

function SignOutSheet({ unsent, offline }: { unsent: number; offline: boolean }): ReactNode {
  const signOut = useSignOut();
  return (
    <Sheet title="Sign out?" footer={<Button label="Sign out anyway" kind="solid" colour="red" onPress={signOut} />}>
      <Stack padded>
        {offline && <Text>{SIGN_IN_NEEDS_SIGNAL}</Text>}
        {unsent > 0 && <Text>{SIGN_IN_TEXT.unsent(unsent, 'phone')} Nobody else can see them.</Text>}
      </Stack>
    </Sheet>
  );
}

export function SettingsScreen({ navigation }: RootScreen<'Settings'>): ReactNode {
  const { enter } = useAccount();
  const signOut = useSignOut();
  const { session, actor } = useClient();
  const { open } = useSheets();
  const me = useWorkspace()?.members.get(actor.id);
  const unsent = useLive(unsentCount);
  const offline = useLive(({ connection }) => connection === 'offline');
  return (
    <Screen header={<TitleBar title="Settings" />}>
      <Page>
        <SectionHeading title="This phone" />
        <Stack padded>
          <ChoiceField
            label="Theme"
            value={usePreference(appearance)}
            onChange={appearance.set}
            options={{ system: 'Automatic', light: 'Sun', dark: 'Night' }}
          />
          <TickBox
            label="Keep the display awake On Set"
            value={usePreference(displayOnSet) === 'awake'}
            onChange={(awake) => displayOnSet.set(awake ? 'awake' : 'sleeps')}
          />
        </Stack>
        <NotificationSetting />
        <Row
          icon={RefreshCw}
          title="Your changes"
          detail={unsent > 0 ? `${count(unsent, 'change')} not on the server` : 'All on the server'}
          onPress={() => navigation.navigate('NotApplied')}
        />
        <SectionHeading title="Workspace" />
        {session.members.map(({ workspaceId, workspaceName }) =>
          workspaceId === session.workspaceId ? (
            <Row
              key={workspaceId}
              title={workspaceName}
              detail={line(me && ROLE_LABELS[me.role], session.serverUrl)}
              trailing={<Icon of={Check} colour="accent" />}
            />
          ) : (
            <Row
              key={workspaceId}
              title={workspaceName}
              detail="Switch to this workspace"
              onPress={() => enter({ ...session, workspaceId })}
            />
          ),
        )}
        <Row
          icon={LogOut}
          colour="red"
          title={SIGN_IN_TEXT.signOut}
          detail={line(me?.name, mailAddressOf(session))}
          onPress={unsent > 0 || offline ? () => open(<SignOutSheet unsent={unsent} offline={offline} />) : signOut}
        />
      </Page>
    </Screen>
  );
}
