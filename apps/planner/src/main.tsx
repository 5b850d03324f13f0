import '@shootday/client/no-eval';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import '@fontsource-variable/archivo/wght.css';
import './kit/base.css';
import './kit/focus.css';
import './kit/narrow.css';
import './kit/touch.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { browserPlatform } from '@shootday/client/browser';
import { AccountProvider } from '@shootday/client/react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { guardClicks } from './kit/guard-clicks';
import { cssVariables, theme } from './kit/theme';
import { keepFocus } from './navigation/keep-focus';
import { Routes } from './navigation/routes';

keepFocus();
guardClicks();
createRoot(document.getElementById('root') ?? document.body).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
    <Notifications position="bottom-center" limit={2} />
    <AccountProvider platform={browserPlatform}>
      <Router base="/plan">
        <Routes />
      </Router>
    </AccountProvider>
  </MantineProvider>,
);
