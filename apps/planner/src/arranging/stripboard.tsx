import { EmptyState, Group, Menu, MultiSelect, NativeSelect, Stack, Text } from '@mantine/core';
import { useAfterPaint, useNow } from '@shootday/client/react';
import {
  type BoardStrip,
  count,
  currencyOf,
  dropEffects,
  problemOf,
  projectDayName,
  type Step,
  sceneCountText,
  sceneIdsOf,
  sceneName,
  step,
  stripboard,
  sum,
} from '@shootday/core';
import { ArrowDownAZ, Rows3 } from 'lucide-react';
import {
  type DragEvent,
  Fragment,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
  startTransition,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { ToolButton } from '../kit/tool-button';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useDays } from '../planning/use-days';
import { PapersMenu } from '../projects/papers-menu';
import { useOpenProject, useProjectShoots } from '../projects/project-context';
import { ScriptDrawer } from '../scenes/script-drawer';
import { useAct } from '../sync/use-act';
import { ArrangeButton } from './arrange-button';
import { DayBreak } from './day-break';
import { FACET_NAMES, type Facet, groupStrips, passes, tagsOf } from './facets';
import { allStrips, dropSteps, type Place, placeBeside } from './moves';
import { StripTools } from './strip-tools';
import styles from './stripboard.module.css';
import { Strips } from './strips';
import { useSelection } from './use-selection';

const NONE: ReadonlySet<string> = new Set();
const ARROWS: Record<string, 1 | -1> = { ArrowUp: -1, ArrowDown: 1 };

const around = ({ target }: SyntheticEvent, selector: string): HTMLElement | null =>
  (target as Element).closest(selector);
const keyAt = (event: SyntheticEvent): string | undefined => around(event, '[data-strip]')?.dataset.strip;

/** A move shows at once only on days that this browser holds. */
function OpenDays(): ReactNode {
  useDays(useProjectShoots().filter(({ status }) => status !== 'locked'));
  return null;
}

export function Stripboard(): ReactNode {
  const act = useAct();
  const project = useOpenProject();
  const { characters, projectLocations } = project;
  const now = useNow();
  const currency = currencyOf(useLoadedWorkspace(), project);
  const board = useMemo(() => stripboard(project, now), [project, now]);
  const [chosenTags, chooseTags] = useState<string[]>([]);
  const [grouping, setGrouping] = useState<Facet | ''>('');
  const [dragged, setDragged] = useState(NONE);
  const [readId, read] = useState<string>();
  const frame = useRef<HTMLDivElement>(null);
  const followsKeys = useRef(false);

  // The warnings follow a drop by a frame, so that they never delay it.
  const painted = useAfterPaint(project);
  const problem = useMemo(() => problemOf(painted, stripboard(painted, now), now), [painted, now]);
  const effects = useMemo(() => dropEffects(problem, dragged), [problem, dragged]);
  const tags = useMemo(
    () => [...new Set(painted.scenes.all().flatMap((scene) => tagsOf(scene, painted)))].sort(),
    [painted],
  );

  const filtered = (strips: readonly BoardStrip[]): BoardStrip[] =>
    strips.filter(({ scene }) => passes(scene, project, chosenTags));
  const grouped = (strips: BoardStrip[]): [string, BoardStrip[]][] =>
    grouping ? groupStrips(strips, project, grouping) : [['', strips]];
  const waiting = Object.entries({
    ...(board.owed.length > 0 && { Owed: board.owed }),
    Unscheduled: board.unscheduled,
  });
  const shown = [
    ...board.days.flatMap(({ strips }) => filtered(strips)),
    ...waiting.flatMap(([, strips]) => grouped(filtered(strips)).flatMap(([, group]) => group)),
  ].map(({ key }) => key);
  const selection = useSelection(shown);

  // A strip that changes its day is a new element.
  useEffect(() => {
    const strip = frame.current?.querySelector<HTMLElement>('[data-strip][tabindex="0"]');
    const { activeElement, body } = document;
    if (followsKeys.current && (activeElement === body || activeElement?.matches('[data-strip]'))) strip?.focus();
  });

  function change(verb: string, actions: Step[], keys = selection.keys): void {
    const [only, other] = allStrips(board).filter(({ key }) => keys.has(key));
    const summary = `${verb} ${only && !other ? sceneName(only.scene) : count(keys.size, 'scene')}`;
    if (actions.length > 0) void act('batch', { summary, actions });
  }
  const move = (place: Place, keys = selection.keys): void => change('Move', dropSteps(board, keys, place), keys);

  function sortDays(facet: Facet): void {
    const actions = board.days.flatMap(({ day, open, strips }) => {
      const sceneIds = sceneIdsOf(groupStrips(strips, project, facet).flatMap(([, group]) => group));
      return open && sceneIds.join() !== sceneIdsOf(strips).join()
        ? step('schedule.orderScenes', { sceneIds }, day.id)
        : [];
    });
    void act('batch', { summary: `Sort each day by ${facet}`, actions });
  }
  function onKeyDown(event: KeyboardEvent): void {
    const [key, direction] = [keyAt(event), ARROWS[event.key]];
    if (!key || !(direction || event.key === ' ' || event.key === 'Enter')) return;
    event.preventDefault();
    followsKeys.current = true;
    const keys = selection.keys.has(key) ? selection.keys : new Set([key]);
    const place = direction && event.altKey && placeBeside(board, keys, direction);
    if (place) move(place, keys);
    else if (direction && !event.altKey)
      selection.choose(shown[shown.indexOf(key) + direction] ?? key, { shiftKey: event.shiftKey });
    else if (event.key === ' ') selection.choose(key, { ctrlKey: true });
    else if (event.key === 'Enter') read(key.split('/')[0]);
  }
  function markDrop(element?: HTMLElement | null): void {
    frame.current?.querySelector('[data-drop]')?.removeAttribute('data-drop');
    element?.setAttribute('data-drop', '');
  }
  function onDragStart(event: DragEvent): void {
    const key = keyAt(event);
    if (!key) return;
    event.dataTransfer.setData('application/x-strip', key);
    if (!selection.keys.has(key)) selection.choose(key);
    setDragged(selection.keys.has(key) ? selection.keys : new Set([key]));
  }
  function onDragOver(event: DragEvent): void {
    const day = dragged.size > 0 ? around(event, '[data-day]') : undefined;
    if (day) event.preventDefault();
    markDrop(day?.dataset.day ? around(event, '[data-strip], [data-day]') : day);
  }
  function endDrag(): void {
    markDrop();
    // Drawing the board for this alone would hold up the drop.
    startTransition(() => setDragged(NONE));
  }

  return (
    <Stack h="100%" gap="xs">
      <OpenDays />
      <Group gap={6}>
        <Group className="strip" gap={6}>
          <ArrangeButton project={project} variant="filled" disabled={project.scenes.size === 0} />
          <StripTools
            strips={allStrips(board).filter(({ key }) => selection.keys.has(key))}
            onChange={change}
            onMove={(shootId) => move({ shootId })}
            onRead={read}
          />
          <Menu position="bottom-start" shadow="md">
            <Menu.Target>
              <ToolButton icon={ArrowDownAZ}>Sort each day</ToolButton>
            </Menu.Target>
            <Menu.Dropdown>
              {FACET_NAMES.map((facet) => (
                <Menu.Item key={facet} onClick={() => sortDays(facet)}>
                  {facet}
                </Menu.Item>
              ))}
            </Menu.Dropdown>
          </Menu>
          <PapersMenu />
        </Group>
        <MultiSelect
          size="xs"
          ml="auto"
          flex="1 1 110px"
          maw={{ sm: 320 }}
          aria-label="Filter"
          placeholder="Filter"
          searchable
          limit={50}
          comboboxProps={{ keepMounted: false }}
          data={tags}
          value={chosenTags}
          onChange={chooseTags}
        />
      </Group>
      {/* biome-ignore lint/a11y/noStaticElementInteractions: it hears the events of the strips inside it */}
      <div
        ref={frame}
        className={styles.board}
        data-repeats
        onKeyDown={onKeyDown}
        onDragStart={onDragStart}
        onDragOver={onDragOver}
        onDragEnd={endDrag}
        onDrop={(event) => {
          event.preventDefault();
          move({ shootId: around(event, '[data-day]')?.dataset.day || undefined, beforeKey: keyAt(event) }, dragged);
          endDrag();
        }}
        onClick={(event) => {
          const key = keyAt(event);
          if (key) selection.choose(key, event);
        }}
        onDoubleClick={(event) => read(keyAt(event)?.split('/')[0])}
      >
        <div className={styles.column}>
          {board.days.length === 0 && (
            <EmptyState
              icon={<Rows3 />}
              title="No days to put scenes on"
              description="Add days, then drag scenes onto them or let Shootday arrange them."
            />
          )}
          {board.days.map((each, index) => (
            <div key={each.day.id} className={styles.day} data-day={each.open ? each.day.id : undefined}>
              <DayBreak
                boardDay={each}
                effect={effects[index]}
                dragging={dragged.size > 0}
                currency={problem.priced ? currency : undefined}
              />
              <Strips
                label={projectDayName(each.day)}
                strips={filtered(each.strips)}
                {...{ selection, characters, projectLocations }}
              />
            </div>
          ))}
        </div>
        {/* biome-ignore lint/a11y/noNoninteractiveTabindex: it scrolls */}
        <section className={styles.column} aria-label="Scenes with no day" tabIndex={0}>
          {board.owed.length + board.unscheduled.length > 1 && (
            <NativeSelect
              size="xs"
              mb={6}
              aria-label="Group the scenes that have no day"
              data={[
                { value: '', label: 'In script order' },
                ...FACET_NAMES.map((value) => ({ value, label: `Grouped by ${value}` })),
              ]}
              value={grouping}
              onChange={({ target }) => setGrouping(target.value as Facet)}
            />
          )}
          {waiting.map(([title, strips]) => (
            <div key={title} className={styles.day} data-day="">
              <div className={styles.dayBreak}>
                <b>{title}</b>
                {sceneCountText({ scenes: strips.length, pageEighths: sum(strips, ({ pageEighths }) => pageEighths) })}
              </div>
              {grouped(filtered(strips)).map(([name, group]) => (
                <Fragment key={name}>
                  {grouping && <p className={styles.group}>{name || 'None'}</p>}
                  <Strips
                    label={`${title} ${name}`.trim()}
                    strips={group}
                    {...{ selection, characters, projectLocations }}
                  />
                </Fragment>
              ))}
            </div>
          ))}
        </section>
      </div>
      <Text size="xs" c="dimmed" visibleFrom="sm">
        Drag strips, or press Alt+↑ and Alt+↓. Shift and Ctrl select several. Enter opens a scene’s script.
      </Text>
      <ScriptDrawer sceneId={readId} onClose={() => read(undefined)} />
    </Stack>
  );
}
