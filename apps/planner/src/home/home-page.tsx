import { Anchor, SimpleGrid, Stack, Text } from '@mantine/core';
import { useNow, useShoots } from '@shootday/client/react';
import {
  count,
  DAY,
  dateIn,
  formatDate,
  listedProjects,
  type Shoot,
  type ShootSection,
  shootsBySection,
  toIso,
} from '@shootday/core';
import { type ReactNode, useMemo } from 'react';
import { Link } from 'wouter';
import { Page } from '../kit/page';
import { Section } from '../kit/section';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDays } from '../planning/use-days';
import { NewShootButton } from '../shoots/new-shoot-form';
import { DayAhead } from './day-ahead';
import { StartingPoints } from './starting-points';
import { TodayCard } from './today-card';
import { useHeldInForm } from './use-held-in-form';
import { WaitingList } from './waiting-list';

const MAX_TODAY = 12;
const MAX_AHEAD = 8;
const MAX_EARLIER = 5;

export function HomePage(): ReactNode {
  const workspace = useLoadedWorkspace();
  const shoots = useShoots();
  const now = useNow();
  const sections = useMemo(() => {
    const since = toIso(now - 14 * DAY);
    return shootsBySection(
      shoots.filter(({ wrapTime }) => wrapTime > since),
      now,
    );
  }, [shoots, now]);
  const under = (wanted: ShootSection): Shoot[] => sections.find(({ section }) => section === wanted)?.shoots ?? [];
  const [today, ahead] = [under('Today').slice(0, MAX_TODAY), under('Coming up').slice(0, MAX_AHEAD)];
  const unlisted = under('Today').length + under('Coming up').length - today.length - ahead.length;
  const days = useDays([...today, ...ahead, ...under('Earlier').slice(0, MAX_EARLIER)]);

  const [{ isEmpty, isIdle }, onFocus] = useHeldInForm({
    isEmpty: shoots.length === 0 && listedProjects(workspace, shoots).length === 0,
    isIdle: [...today, ...ahead].every(({ sample }) => sample),
  });

  if (isEmpty)
    return (
      <Page
        title="What are you shooting?"
        about="Start from what you already have. All of it can be changed later."
        actions={<NewShootButton variant="default" />}
      >
        <StartingPoints onFocus={onFocus} />
      </Page>
    );
  return (
    <Page
      title="Today"
      about={formatDate(dateIn(now, workspace.settings.timeZone), 'long')}
      actions={<NewShootButton />}
    >
      <Stack gap="xl">
        {today.length === 0 ? (
          <Text c="dimmed">Nothing is being shot today.</Text>
        ) : (
          <SimpleGrid cols={{ base: 1, sm: Math.min(2, today.length), md: today.length % 3 === 0 ? 3 : undefined }}>
            {today.map((shoot) => (
              <TodayCard key={shoot.id} shoot={shoot} />
            ))}
          </SimpleGrid>
        )}
        <WaitingList days={days} />
        {ahead.length + unlisted > 0 && (
          <Section title="Days ahead">
            <div>
              {ahead.map((shoot) => (
                <DayAhead key={shoot.id} shoot={shoot} />
              ))}
            </div>
            {unlisted > 0 && (
              <Anchor component={Link} href="/shoots" size="sm">
                {count(unlisted, 'more day')}
              </Anchor>
            )}
          </Section>
        )}
        {isIdle && (
          <Section title="Start your next shoot">
            <StartingPoints onFocus={onFocus} />
          </Section>
        )}
      </Stack>
    </Page>
  );
}
