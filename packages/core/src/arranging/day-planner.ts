import { groupBy, sortBy, sum } from '../records/lists';
import { hasWorkLeft } from '../scenes/scene-state';
import { type DayShape, type Item, isMovableScene } from './day-shape';
import { type Effort, findOrder } from './find-order';
import { lightBetween } from './light';
import { NEVER } from './minutes';
import { faultsOf, overrunOf } from './overrun';
import { isCalled, type Problem, type Work } from './problem';
import { append, type Layout, slotsOf, Timeline } from './timeline';

/** What draws a scene towards the end of its day, or below 0, the start. Dawn is the opposite of dusk. */
const LATENESS = { limitedHours: -2, daylight: -1, dusk: 10, darkness: 100 };

/** Some work, laid out on a day. */
interface DayPlan {
  layout: Layout;
  /** The minutes by which it passes the day's limits, beyond what the work that must stay there already does. */
  excess: number;
  isUnchanged: boolean;
}

/** Finds the order and times in which one day can shoot a choice of the work. */
export class DayPlanner {
  /** How many scenes it has laid out. */
  tries = 0;
  private readonly day: Problem['days'][number];
  private readonly shape: DayShape;
  private readonly present: Work[];
  private readonly items = new Map<Work, Item | undefined>();
  private unavoidable: number | undefined;

  constructor(
    private readonly problem: Problem,
    private readonly at: number,
  ) {
    this.day = problem.days[at] as Problem['days'][number];
    this.shape = this.day.shape;
    this.present = problem.work.filter(({ day }) => day === at);
  }

  /** If not, any work that is within the day's totals fits in any order. */
  get orderMatters(): boolean {
    const { start, wrap, ahead, hours, suns } = this.shape;
    const scarce = (['daylight', 'darkness'] as const).filter((light) =>
      suns.some((sun) => lightBetween(light, sun, start, wrap) < wrap - start),
    );
    const isTimed = ({ type, fixed, isScene, mustEndBy, plannedStart, minutes }: Item): boolean =>
      fixed || type === 'travel' || mustEndBy < NEVER || (!isScene && plannedStart + minutes > wrap);
    const mayLackLight = ({ light, strip }: Work): boolean =>
      strip.scene.endsBySunset === true || (light !== undefined && this.day[light] > 0 && scarce.includes(light));
    return (
      this.day.open &&
      (this.day.underWayAt !== undefined ||
        hours.size > 0 ||
        ahead.some(isTimed) ||
        this.problem.work.some(mayLackLight))
    );
  }

  /** A day that keeps its scenes also keeps its times, unless others are better. */
  plan(work: readonly Work[], effort: Effort): DayPlan {
    const allowed = this.unavoidableOverrun();
    const layout = this.withoutRetiming(work);
    const kept = layout && { layout, excess: Math.max(0, overrunOf(layout) - allowed), isUnchanged: this.isSame(work) };
    if (kept && (kept.excess === 0 || this.day.underWayAt !== undefined || !this.day.open)) return kept;

    const search = findOrder(this.shape, this.inPreferredOrder(work), { effort, allowed });
    const excess = Math.max(0, search.overrun - allowed);
    this.tries += search.tries;
    return kept && kept.excess <= excess ? kept : { layout: search.layout, excess, isUnchanged: false };
  }

  /** The limits that it passes, in words. Without a layout, it is the day as it stands. */
  faults(layout = this.asItStands(this.present)): string[] {
    return this.day.open ? faultsOf(layout) : [];
  }

  /** What is over comes first. */
  inRunningOrder(work: readonly Work[], layout: Layout): Work[] {
    const items: (Item | undefined)[] = slotsOf(layout).map(({ item }) => item);
    const keepsPlace = ({ day }: Work): boolean => this.day.underWayAt !== undefined && day === this.at;
    return sortBy(work, (each) => (keepsPlace(each) ? -1 : items.indexOf(this.itemOf(each))));
  }

  /** The overrun of the work that must stay, in its best order. */
  private unavoidableOverrun(): number {
    if (this.unavoidable === undefined) {
      const staying = this.present.filter(({ fixed }) => fixed);
      const kept = this.withoutRetiming(staying);
      const retimed =
        this.day.underWayAt === undefined
          ? findOrder(this.shape, this.inPreferredOrder(staying), { effort: 'nearest' }).overrun
          : NEVER;
      this.unavoidable = Math.min(retimed, kept ? overrunOf(kept) : NEVER);
    }
    return this.unavoidable;
  }

  private isSame(work: readonly Work[]): boolean {
    return work.length === this.present.length && work.every(({ day }) => day === this.at);
  }

  /** Nothing, if the day must be laid out again. */
  private withoutRetiming(work: readonly Work[]): Layout | undefined {
    if (this.day.underWayAt !== undefined) return this.asItStands(work);
    if (!this.isSame(work)) return undefined;
    const layout = this.asItStands(work);
    // A minor is called for their scene's planned start, which is wrong if the block before runs over it.
    const isMiscalled = slotsOf(layout).some(({ item, start }) => item.people.length > 0 && start > item.plannedStart);
    return isMiscalled && this.day.open ? undefined : layout;
  }

  /** Nothing, for work that has begun or is over. */
  private itemOf(work: Work): Item | undefined {
    if (!this.items.has(work)) {
      const { strip, day, minutes } = work;
      const here = [...this.shape.skipped, ...this.shape.ahead].find(({ id }) => id === strip.blockId);
      const item = day === this.at ? here : this.shape.itemFor(strip.scene, minutes);
      this.items.set(work, hasWorkLeft(strip) ? item : undefined);
    }
    return this.items.get(work);
  }

  /** What stays keeps its order and times, as far as the clock allows, and what arrives follows it. */
  private asItStands(work: readonly Work[]): Layout {
    const { running, skipped, ahead, start } = this.shape;
    const { underWayAt: now = 0, day } = this.day;
    const scenes = this.inPreferredOrder(work);
    const timeline = new Timeline(this.shape, scenes, 0);
    const staying = [...skipped, ...ahead].filter((item) => !isMovableScene(item) || scenes.includes(item));
    // With no tap from the set, the day is taken to be on time.
    const resumes = day.status === 'live' ? now : 0;
    let last = timeline.open(running?.plannedStart ?? start);
    if (running) last = append(last, { ...running, minutes: Math.max(running.minutes, now - running.plannedStart) });
    for (const item of staying) last = append(last, item, Math.max(resumes, item.plannedStart));
    for (const item of scenes) if (!staying.includes(item)) last = append(last, item, now);
    return { timeline, last };
  }

  /**
   * A location at a time. Minors and daylight come early, and darkness last. What stays keeps its order on a day that
   * gains nothing, and comes first on one whose calls have gone out or whose scenes have setups.
   */
  private inPreferredOrder(work: readonly Work[]): Item[] {
    const isNew = ({ day }: Work): boolean => day !== this.at;
    const lateness = (each: Work): number => {
      if (each.light === 'darkness') return LATENESS.darkness;
      const need = this.itemOf(each)?.people.length ? 'limitedHours' : each.light;
      return each.twilight * LATENESS.dusk + (need ? LATENESS[need] : 0);
    };
    const byLocation = (some: readonly Work[]): Work[][] => [...groupBy(some, ({ location }) => location).values()];
    const isSettled = isCalled(this.day.day) || this.shape.ahead.some(({ setup }) => setup);
    const first = isSettled ? work.filter((each) => !isNew(each)) : [];
    const locations = byLocation(work.filter((each) => !first.includes(each)));
    const rest = sortBy(locations, (there) => sum(there, lateness)).flatMap((there) =>
      sortBy(
        there,
        lateness,
        ({ strip }) => strip.scene.title ?? '',
        ({ strip }) => strip.scene.order,
      ),
    );
    const ordered = work.some(isNew) ? byLocation([...first, ...rest]).flat() : work;
    return ordered.map((each) => this.itemOf(each)).filter((item): item is Item => item?.fixed === false);
  }
}
