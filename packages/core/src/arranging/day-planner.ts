import { groupBy, sortBy, sum } from '../records/lists';
import { hasWorkLeft } from '../scenes/scene-state';
import { type DayConstraints, type Item, isMovableScene } from './day-constraints';
import { type Effort, findOrder } from './find-order';
import { lightBetween } from './light';
import { NEVER } from './minutes';
import { faultsOf, overrunOf } from './overrun';
import { isCalled, type Problem, type ProblemDay, type Work } from './problem';
import { append, type Layout, slotsOf, Timeline } from './timeline';

/** Sort weights: a positive one puts a scene later in its day, and a negative one earlier. Dawn is minus `dusk`. */
const LATENESS = { limitedHours: -2, daylight: -1, dusk: 10, darkness: 100 };

const byLocation = (work: readonly Work[]): Work[][] => [...groupBy(work, ({ location }) => location).values()];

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
  private readonly day: ProblemDay;
  private readonly constraints: DayConstraints;
  private readonly present: Work[];
  private readonly items = new Map<Work, Item | undefined>();
  private unavoidable: number | undefined;

  constructor(
    private readonly problem: Problem,
    private readonly at: number,
  ) {
    this.day = problem.days[at] as ProblemDay;
    this.constraints = this.day.constraints;
    this.present = problem.work.filter(({ day }) => day === at);
  }

  /** If not, any work that is within the day's totals fits in any order. */
  get orderMatters(): boolean {
    const { start, wrap, ahead, hours, suns } = this.constraints;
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

    const search = findOrder(this.constraints, this.inPreferredOrder(work), { effort, allowed });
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
      const staying = this.present.filter(({ mustStay }) => mustStay);
      const kept = this.withoutRetiming(staying);
      const retimed =
        this.day.underWayAt === undefined
          ? findOrder(this.constraints, this.inPreferredOrder(staying), { effort: 'nearest' }).overrun
          : NEVER;
      this.unavoidable = Math.min(retimed, kept ? overrunOf(kept) : NEVER);
    }
    return this.unavoidable;
  }

  private isSame(work: readonly Work[]): boolean {
    return work.length === this.present.length && work.every(({ day }) => day === this.at);
  }

  /** The layout that keeps the day's present times, or nothing if it needs new ones. */
  private withoutRetiming(work: readonly Work[]): Layout | undefined {
    if (this.day.underWayAt !== undefined) return this.asItStands(work);
    if (!this.isSame(work)) return undefined;
    const layout = this.asItStands(work);
    // A minor is called for their scene's planned start, which is wrong if the block before runs over it.
    const hasWrongCall = slotsOf(layout).some(({ item, start }) => item.people.length > 0 && start > item.plannedStart);
    return hasWrongCall && this.day.open ? undefined : layout;
  }

  /** Nothing, for work that has begun or is over. */
  private itemOf(work: Work): Item | undefined {
    if (!this.items.has(work)) {
      const { strip, day, minutes } = work;
      const here = [...this.constraints.skipped, ...this.constraints.ahead].find(({ id }) => id === strip.blockId);
      const item = day === this.at ? here : this.constraints.itemFor(strip.scene, minutes);
      this.items.set(work, hasWorkLeft(strip) ? item : undefined);
    }
    return this.items.get(work);
  }

  /** What stays keeps its order and times, as far as the clock allows, and what arrives follows it. */
  private asItStands(work: readonly Work[]): Layout {
    const { running, skipped, ahead, start } = this.constraints;
    const { underWayAt: now = 0, day } = this.day;
    const scenes = this.inPreferredOrder(work);
    const timeline = new Timeline(this.constraints, scenes, 0);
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
   * A day that gains no scene keeps its order. Any other is shot a location at a time, with minors and daylight early and
   * darkness last. If its calls have gone out or its scenes have setups, the scenes that it already had come first.
   */
  private inPreferredOrder(work: readonly Work[]): Item[] {
    const isNew = ({ day }: Work): boolean => day !== this.at;
    const keepsOrder = isCalled(this.day.day) || this.constraints.ahead.some(({ setup }) => setup);
    let ordered = work;
    if (work.some(isNew))
      ordered = keepsOrder
        ? byLocation([...work.filter((each) => !isNew(each)), ...this.byLateness(work.filter(isNew))]).flat()
        : this.byLateness(work);
    return ordered.map((each) => this.itemOf(each)).filter((item): item is Item => item?.fixed === false);
  }

  private byLateness(work: readonly Work[]): Work[] {
    const lateness = (each: Work): number => {
      if (each.light === 'darkness') return LATENESS.darkness;
      const need = this.itemOf(each)?.people.length ? LATENESS.limitedHours : each.light ? LATENESS.daylight : 0;
      return each.twilight * LATENESS.dusk + need;
    };
    const locations = byLocation(work).map((there) => ({ there, total: sum(there, lateness) }));
    const ordered: Work[] = [];
    for (const { there } of sortBy(locations, 'total'))
      ordered.push(
        ...sortBy(
          there,
          lateness,
          ({ strip }) => strip.scene.title ?? '',
          ({ strip }) => strip.scene.order,
        ),
      );
    return ordered;
  }
}
