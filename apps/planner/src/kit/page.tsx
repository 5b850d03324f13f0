import { Box, Flex, Group, Stack, Text, Title, type TitleProps } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import slate from './slate.module.css';
import { StripPicture } from './strip-picture';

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
    <Stack w="100%" maw={1200} mx="auto" p="lg">
      <Group justify="space-between">
        <div>
          <PageTitle>{title}</PageTitle>
          {about && (
            <Text c="dimmed" size="sm">
              {about}
            </Text>
          )}
        </div>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

/** A page for someone who is not signed in yet. */
export function SignedOutPage({ title, about, children }: Omit<PageProps, 'actions'>): ReactNode {
  return (
    <Flex mih="100dvh">
      <Box component="aside" className={slate.slate} visibleFrom="md" w="38%" style={{ '--stick': '36px' }}>
        <Stack m="auto" p="xl" maw={440} gap="xl">
          <Text fz={34} fw={800} lh={1.15}>
            From the script to the wrap report, with or without signal.
          </Text>
          <StripPicture />
        </Stack>
      </Box>
      <Stack component="main" w="100%" maw={460} mx="auto" p="lg" pt="10vh">
        <Group gap="sm" fz="xl" fw={800}>
          <img src="/app/icon.svg" alt="" width={40} height={40} />
          Shootday
        </Group>
        <div>
          <Title>{title}</Title>
          <Text c="dimmed">{about}</Text>
        </div>
        {children}
      </Stack>
    </Flex>
  );
}
