import { Group, Stack, Text, Title, type TitleProps } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  about?: string;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

function takeFocus(heading: HTMLHeadingElement | null): void {
  heading?.focus();
}

/** Names the page and the browser's tab. It takes the focus, so a new page is announced and Tab goes on from its top. */
export function PageTitle({ children, ...props }: TitleProps & { children: string }): ReactNode {
  useDocumentTitle(`${children} · Shootday`);
  return (
    <Title ref={takeFocus} tabIndex={-1} style={{ overflowWrap: 'anywhere' }} {...props}>
      {children}
    </Title>
  );
}

export function Page({ title, about, actions, children }: PageProps): ReactNode {
  return (
    <Stack w="100%" maw={1100} mx="auto" p="lg">
      <Group justify="space-between">
        <div>
          <PageTitle>{title}</PageTitle>
          {about && (
            <Text c="dimmed" size="sm">
              {about}
            </Text>
          )}
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

/** A page for someone who is not signed in yet. */
export function SignedOutPage({ title, about, children }: Omit<PageProps, 'actions'>): ReactNode {
  return (
    <Stack component="main" maw={460} mx="auto" p="lg" pt="10vh">
      <img src="/app/icon.svg" alt="" width={48} height={48} />
      <div>
        <Title>{title}</Title>
        <Text c="dimmed">{about}</Text>
      </div>
      {children}
    </Stack>
  );
}
