import { randomUUID } from 'node:crypto';
import {
  type ActionType,
  type Actor,
  type ArgsOf,
  asDay,
  type Day,
  emptyTables,
  instantAt,
  minutesLater,
  projectScope,
  runAction,
  ScratchWorld,
  type Step,
  step,
  type Tables,
  toIso,
  WORKSPACE,
  type Workspace,
} from '@shootday/core';
import type { ProjectSource } from '@shootday/formats';
import type { SampleAction } from '@shootday/server';

/** Collects sample actions, and runs each as it comes, so that later ones can look up what earlier ones made. */
export class Script {
  readonly actions: SampleAction[] = [];
  private readonly world: ScratchWorld;

  constructor(
    workspace: Workspace,
    readonly now: number,
  ) {
    this.world = new ScratchWorld((scope) => (scope === WORKSPACE ? (workspace as unknown as Tables) : emptyTables()));
  }

  get workspace(): Workspace {
    return this.world.workingCopy(WORKSPACE).editors;
  }

  /** The first member with the first of these roles that anyone has. */
  member(...roles: ('owner' | 'producer' | 'ad')[]): Actor {
    const [member] = [...roles, 'owner' as const].flatMap((role) => this.workspace.members.where('role', role));
    if (!member) throw new Error('The workspace has no owner.');
    return { id: member.id, role: member.role };
  }

  day(shootId: string): Day {
    const day = asDay(this.world.workingCopy(shootId).tables);
    if (!day) throw new Error('The sample shoot has not been created.');
    return day;
  }

  projectSource(projectId: string): ProjectSource {
    const project = this.world.workingCopy(projectScope(projectId)).editors;
    return { workspace: this.workspace, project, today: toIso(this.now).slice(0, 10), seesRates: true };
  }

  play(actor: Actor, action: Step, at = toIso(this.now)): void {
    const envelope = { ...action, id: randomUUID(), at };
    const { refusal } = runAction(this.world, envelope, { actor, now: toIso(this.now) });
    if (refusal) throw refusal;
    this.actions.push({ ...envelope, actor });
  }
}

interface Setting {
  date: string;
  timeZone: string;
  /** How far the whole day is moved from the clock times that it is written in. */
  shiftMinutes: number;
}

/** One sample shoot, written in the clock times of its paperwork. */
export class SampleShoot {
  readonly id = randomUUID();

  constructor(
    readonly script: Script,
    readonly setting: Setting,
  ) {}

  get day(): Day {
    return this.script.day(this.id);
  }

  time(clock: string): string {
    const { date, timeZone, shiftMinutes } = this.setting;
    return minutesLater(instantAt(date, clock, timeZone), shiftMinutes);
  }

  /** The AD acts, unless someone else is named. Without `at`, it happens now. */
  act<Type extends ActionType>(type: Type, args: ArgsOf<Type>, { at, by }: { at?: string; by?: Actor } = {}): void {
    this.script.play(by ?? this.script.member('ad'), step(type, args, this.id), at && this.time(at));
  }

  block(title: string): { id: string } {
    return { id: this.day.blocks.where('sceneLabel', title)[0]?.id ?? title };
  }

  shot(label: string): { id: string } {
    return { id: this.day.shots.where('label', label)[0]?.id ?? label };
  }

  person(name: string): { id: string } {
    return { id: this.day.bookings.where('personName', name)[0]?.id ?? name };
  }
}

export type SampleShoots = Record<'dayOne' | 'dayTwo' | 'wedding', SampleShoot>;
