import { useAccount, useForgetLink, useIsOneOf } from '@shootday/client/react';
import { STAFF } from '@shootday/core';
import type { ReactNode } from 'react';
import { Redirect, Route, Switch } from 'wouter';
import { SetUpPage } from '../members/set-up-page';
import { ShooterPage } from '../members/shooter-page';
import { SignInPage } from '../members/sign-in-page';
import { ShootPage } from '../shoots/shoot-page';
import { usePages } from './pages';
import { Shell } from './shell';

function SignedIn(): ReactNode {
  const pages = usePages();
  if (!useIsOneOf(STAFF)) return <ShooterPage />;
  return (
    <Shell>
      <Switch>
        <Route path="/shoots/:shootId/:view?">
          {({ shootId, view }) => <ShootPage key={shootId} shootId={shootId} view={view} />}
        </Route>
        {pages.map(({ path, component }) => (
          <Route key={path} path={`${path}/*?`} component={component} />
        ))}
        <Redirect to="/home" replace />
      </Switch>
    </Shell>
  );
}

function Entrance(): ReactNode {
  const { loading, client } = useAccount();
  useForgetLink(client !== undefined);
  return client ? <SignedIn /> : !loading && <SignInPage />;
}

export function Routes(): ReactNode {
  return (
    <Switch>
      <Route path="/setup" component={SetUpPage} />
      <Route component={Entrance} />
    </Switch>
  );
}
