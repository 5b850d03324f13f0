import { Box, type BoxProps, Text } from '@mantine/core';
import { useNow, useShoots, useWorkspace } from '@shootday/client/react';
import {
  DAY,
  HOUR,
  listedProjects,
  projectDayName,
  type Shoot,
  shootStatusLabel,
  shootsOfProject,
  toIso,
} from '@shootday/core';
import { dequal } from 'dequal/lite';
import { Film } from 'lucide-react';
import { Fragment, memo, type ReactNode, useMemo } from 'react';
import { Link, useLocation, useRoute } from 'wouter';
import slate from '../kit/slate.module.css';
import { usePages } from './pages';
import styles from './side-bar.module.css';

const MAX_PROJECTS = 8;

function SideLink({ href, current, children }: { href: string; current: boolean; children: ReactNode }): ReactNode {
  return (
    <Link href={href} className={styles.link} aria-current={current ? 'page' : undefined}>
      {children}
    </Link>
  );
}

function PageLinks({ foot }: { foot?: true }): ReactNode {
  const [location] = useLocation();
  return usePages()
    .filter((page) => page.foot === foot)
    .map(({ path, title, icon: Icon }) => (
      <SideLink key={path} href={path} current={location.replace(/(?<=.)\/[a-z-]+$/, '') === path}>
        <Icon size={16} />
        <span>{title}</span>
      </SideLink>
    ));
}

/** A link keeps the view that is open, so that one click shows the same thing on another day. */
const DayLinks = memo(function DayLinks({ shoots }: { shoots: readonly Shoot[] }): ReactNode {
  const [, open] = useRoute('/shoots/:id/:view?');
  return (
    <div className={styles.days}>
      {shoots.map((shoot) => (
        <SideLink
          key={shoot.id}
          href={`/shoots/${shoot.id}/${open?.view ?? 'schedule'}`}
          current={shoot.id === open?.id}
        >
          <span>{projectDayName(shoot)}</span>
          {(shoot.status !== 'planned' || shoot.calledOff) && (
            <small data-live={shoot.status === 'live' || undefined}>
              {shoot.calledOff ? 'Off' : shootStatusLabel(shoot)}
            </small>
          )}
        </SideLink>
      ))}
    </div>
  );
}, dequal);

/** The open project with its days, among those that are not over. */
function ProjectLinks(): ReactNode {
  const workspace = useWorkspace();
  const shoots = useShoots();
  const since = toIso(useNow(HOUR) - 7 * DAY);
  const [, page, id] = useLocation()[0].split('/');
  const openId = page === 'shoots' ? shoots.find((shoot) => shoot.id === id)?.projectId : id;
  const projects = useMemo(() => {
    const idsOfProjects = (some: readonly Shoot[]): Set<unknown> => new Set(some.map(({ projectId }) => projectId));
    const [dated, active] = [shoots, shoots.filter(({ wrapTime, archived }) => wrapTime > since && !archived)].map(
      idsOfProjects,
    );
    return (workspace ? listedProjects(workspace, shoots) : [])
      .filter((project) => project.id === openId || active?.has(project.id) || !dated?.has(project.id))
      .filter((project, index) => project.id === openId || index < MAX_PROJECTS);
  }, [workspace, shoots, since, openId]);
  if (projects.length === 0) return null;
  return (
    <div>
      <p className={styles.heading}>In production</p>
      {projects.map((project) => (
        <Fragment key={project.id}>
          <SideLink href={`/projects/${project.id}`} current={project.id === id}>
            <Film size={16} />
            <span title={project.name}>{project.name}</span>
          </SideLink>
          {project.id === openId && <DayLinks shoots={shootsOfProject(shoots, project.id)} />}
        </Fragment>
      ))}
    </div>
  );
}

export function SideBar(props: BoxProps & { onClick?(): void }): ReactNode {
  return (
    <Box component="nav" aria-label="Workspace" className={`${slate.slate} ${styles.bar}`} {...props}>
      <p className={styles.company}>
        <Text span inherit lineClamp={3}>
          {useWorkspace()?.settings.name}
        </Text>
      </p>
      <div>
        <PageLinks />
      </div>
      <ProjectLinks />
      <div className={styles.foot}>
        <PageLinks foot />
      </div>
    </Box>
  );
}
