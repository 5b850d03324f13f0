import type { Change, Draft } from '../records/draft';
import { deriveId } from '../records/ids';
import type { ModelTypes } from '../records/model-types';
import { noSuchShoot, notAllowed, Refusal } from '../records/refusal';
import { type Day, type Office, WORKSPACE } from '../records/scopes';
import { checkChange } from './check-change';
import type { ActionContext, Actor, World } from './context';
import type { Action } from './define-action';
import type { Trigger } from './define-trigger';
import type { Envelope, Step } from './envelope';
import { refuseConflict, type Values, withEmptyAs } from './field-changes';
import type { Job } from './jobs';
import { validate } from './validate';

type Notice = ModelTypes['notice'];

/** All that the engine is told of the subjects. */
export interface Model {
  actions: ReadonlyMap<string, Action>;
  /** They run in this order, and each sees what those before it wrote. */
  triggers: readonly Trigger[];
  maySee(actor: Actor, office: Office, day: Day): boolean;
  refuseLocked(day: Day): void;
  noticesFor(
    memberIds: readonly string[],
    content: ModelTypes['noticeContent'],
    cause: { actionId: string; actor: Actor; now: string },
  ): Notice[];
}

export interface RunOptions {
  actor: Actor;
  now: string;
  /** This is the device where the action starts: write what it sees into each step's `was`. */
  witness?: boolean;
}

/** One action as it runs, with the steps inside it and all that they ask for. */
export class ActionRun {
  summary: string | undefined;
  final = false;
  undoWith: Step | undefined;
  announced = false;
  undoes: string[] = [];
  jobs: Job[] = [];
  notices: Notice[] = [];
  private readonly drafts = new Map<string, Draft>();
  private deriving = false;

  constructor(
    private readonly model: Model,
    private readonly world: World,
    private readonly options: RunOptions,
  ) {}

  /** `within` is the action that this one is a part of. */
  perform(action: Envelope, actor: Actor, within?: Envelope): void {
    const outermost = within === undefined;
    const rules = this.model.actions.get(action.type);
    if (!rules) throw new Refusal('invalid', `There is no action called “${action.type}”.`);
    if (!rules.allowed.includes(actor.role)) throw notAllowed();
    const args = validate(rules.args, action.args) as Values;
    const state = rules.scope === 'shoot' ? this.open(action.shootId, actor, rules) : this.draft(WORKSPACE).editors;

    try {
      if (outermost) this.summary = rules.describe(state, args);
    } finally {
      // The lock outranks a record that is missing, which may itself be waiting among the held actions.
      if (rules.scope === 'shoot' && !rules.afterLock) this.model.refuseLocked(state);
    }
    if (outermost && rules.undoWith) this.undoWith = { ...rules.undoWith(args), shootId: action.shootId };
    if (rules.final) this.final = true;
    if (rules.announced) this.announced = true;
    if (rules.seen && args.was) refuseConflict(args.was as Values, rules.seen(state, args), rules.wants?.(args));
    else if (rules.seen && this.options.witness) action.args.was = withEmptyAs(null, rules.seen(state, args));

    const context = this.context(action, actor);
    if (rules.observed && this.options.witness)
      for (const [field, value] of Object.entries(rules.observed(state, args, context))) {
        args[field] ??= value;
        action.args[field] = args[field];
      }

    rules.apply(state, args, context);
    if (outermost || this.model.actions.get(within.type)?.steps) this.runTriggers(context, outermost);
    // A batch runs validated copies of its steps, and those are the ones that gained a `was`.
    if (this.options.witness && rules.steps) action.args[rules.steps] = args[rules.steps];
  }

  context(action: Envelope, actor: Actor): ActionContext {
    const { now } = this.options;
    let steps = 0;
    return {
      actor,
      now,
      at: action.at,
      shootId: action.shootId,
      office: this.draft(WORKSPACE).editors,
      newId: (name) => deriveId(action.id, name),
      trace: (actionId) => this.world.trace(actionId),
      markUndone: (actionId, { summary, announced = false }) => {
        if (this.undoes.includes(actionId) || this.world.isUndone?.(actionId))
          throw new Refusal('blocked', `“${summary}” has already been undone.`);
        this.undoes.push(actionId);
        this.announced ||= announced;
      },
      day: (shootId, { evenLocked, evenRemoved } = {}) => {
        const day = evenRemoved ? this.draft(shootId).editors : this.open(shootId, actor);
        if (!evenLocked) this.model.refuseLocked(day);
        return day;
      },
      run: (step) =>
        this.perform(
          { ...step, shootId: step.shootId ?? action.shootId, id: `${action.id}/${steps++}`, at: action.at },
          actor,
          action,
        ),
      runAs: (author, earlier) => this.perform(earlier, author, action),
      enqueue: (kind, payload) => {
        this.jobs.push({ kind: kind.name, sendsMail: kind.sendsMail, urgent: kind.urgent, payload });
      },
      notify: (memberIds, content) => {
        this.notices.push(...this.model.noticesFor(memberIds, content, { actionId: action.id, actor, now }));
      },
    };
  }

  /** Checks all that was written and makes it stand. */
  keep(): Change[] {
    for (const draft of this.drafts.values()) {
      for (const change of draft.changes()) checkChange(this.world, change);
      draft.touch(this.options.now);
    }
    const changes: Change[] = [];
    for (const draft of this.drafts.values()) {
      for (const change of draft.changes()) changes.push(change);
      draft.keep();
    }
    return changes;
  }

  rollBack(): void {
    for (const draft of this.drafts.values()) draft.rollBack();
    this.jobs = [];
    this.notices = [];
  }

  private runTriggers(actionContext: ActionContext, last: boolean): void {
    const context = { ...actionContext, announced: this.announced };
    this.deriving = true;
    try {
      for (const trigger of this.model.triggers) {
        if (trigger.perAction && !last) continue;
        for (const draft of [...this.drafts.values()]) {
          const changes: Change[] = [];
          for (const change of trigger.perAction ? draft.changes() : draft.recent.values())
            if ((trigger.on as readonly string[]).includes(change.collection)) changes.push(change);
          if (changes.length > 0 && draft.editors.shoot)
            trigger.run(draft.editors, changes as unknown as Parameters<Trigger['run']>[1], context);
        }
      }
    } finally {
      this.deriving = false;
    }
    for (const draft of this.drafts.values()) draft.recent.clear();
  }

  private draft(scope: string): Draft {
    const known = this.drafts.get(scope);
    if (known) return known;
    const draft = this.world.draft(scope);
    draft.isDeriving = () => this.deriving;
    this.drafts.set(scope, draft);
    return draft;
  }

  private open(shootId: string | undefined, actor: Actor, rules?: Action): Draft['editors'] {
    if (!shootId) throw new Refusal('invalid', 'This action needs a shootId.');
    const { editors: day, root } = this.draft(shootId);
    if (rules?.missingShoot === 'creates') return day;
    if (rules?.missingShoot === 'brings back') root?.bringBack(shootId);
    if (!root?.get(shootId)) throw noSuchShoot();
    if (!this.model.maySee(actor, this.draft(WORKSPACE).editors, day)) throw notAllowed();
    return day;
  }
}
