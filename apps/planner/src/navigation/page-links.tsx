import { Button, type ButtonProps } from '@mantine/core';
import { useLive } from '@shootday/client/react';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { PAGES } from './pages';

export function PageLinks(props: ButtonProps & { onClick?(): void }): ReactNode {
  const [location] = useLocation();
  const role = useLive(({ actor }) => actor.role);
  return PAGES.filter(({ shownTo }) => shownTo.includes(role)).map(({ path, title }) => (
    <Button
      key={path}
      component={Link}
      href={path}
      {...props}
      {...(location.startsWith(path)
        ? { variant: 'light', 'aria-current': 'page' }
        : { variant: 'subtle', color: 'gray' })}
    >
      {title}
    </Button>
  ));
}
