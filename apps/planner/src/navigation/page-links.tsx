import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import { usePages } from './pages';

export function PageLinks(props: ButtonProps & { onClick?(): void }): ReactNode {
  const [location] = useLocation();
  const pages = usePages();
  return pages.map(({ path, title }) => (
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
