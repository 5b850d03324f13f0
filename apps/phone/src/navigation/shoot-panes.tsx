import type { NavigationState } from '@react-navigation/native';
import { useIsOneOf } from '@shootday/client/react';
import { STAFF } from '@shootday/core';
import type { ReactElement, ReactNode } from 'react';
import { AnnouncementBanner } from '../announcements/announcement-banner';
import { TeamPane } from '../coverage/team-pane';
import { Panes, useIsTablet } from '../kit';
import { StandingHeader } from '../schedule/standing-header';
import { useFromDay } from '../shoots/shoot-context';
import { OnSetScreen } from '../takes/on-set-screen';

// A stranger who is signing must not see the day, or reach Roll. The slate fills the screen.
const ALONE = ['Signing', 'Slate'];

function ShootPanes({ alone, children }: { alone: boolean; children: ReactNode }): ReactNode {
  'use memo';
  const staff = useIsOneOf(STAFF);
  const type = useFromDay(({ shoot }) => shoot.type);
  const showsTheDay = useIsTablet() && !alone;
  const side = type === 'event' ? <TeamPane /> : staff && <OnSetScreen />;
  return (
    <Panes header={showsTheDay && <StandingHeader />} side={showsTheDay && side}>
      {children}
    </Panes>
  );
}

/** A navigator layout. On a tablet, what is happening now stays beside whichever screen is open. */
export function inShootPanes({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
  const screen = state.routes[state.index]?.name ?? '';
  return (
    <>
      <ShootPanes alone={ALONE.includes(screen)}>{children}</ShootPanes>
      {screen !== 'Signing' && <AnnouncementBanner />}
    </>
  );
}
