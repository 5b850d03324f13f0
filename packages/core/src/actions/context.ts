import type { ModelTypes } from '../records/model-types';
import type { Refusal } from '../records/refusal';
import type { Change, MutableDay, MutableProject, MutableWorkspace, WorkingCopy } from '../records/working-copy';
import type { Envelope, Step } from './envelope';
import type { FieldChange } from './field-changes';
import type { Job, JobKind } from './jobs';

export interface Actor {
  id: string;
  role: ModelTypes['role'];
}

/** What the log keeps of an applied action, so that it can be undone or re-timed. */
export interface Trace {
  actor: Actor;
  at: string;
  summary: string;
  changes: FieldChange[];
  final?: boolean;
  undoWith?: Step;
  announced?: boolean;
  /** The actions that it took back. */
  undoes?: string[];
}

export interface Outcome {
  status: 'applied' | 'refused' | 'held';
  summary: string;
  /** Why it was not applied. */
  refusal?: Refusal;
  /** Present when it was applied. */
  trace?: Trace;
  erases?: boolean;
  changes: Change[];
  /** The scopes that it read or changed itself, and not through a trigger. */
  used: ReadonlySet<string>;
  jobs: Job[];
  notices: ModelTypes['notice'][];
}

/** The state that actions run on. The server and each device supply their own. */
export interface World {
  workingCopy(scope: string): WorkingCopy;
  /** These scopes will be needed, so a world that must fetch them can do so together. */
  expect?(scopes: readonly string[]): void;
  trace(actionId: string): Trace | undefined;
  /** Only the server, which has the whole log, can tell. */
  isUndone?(actionId: string): boolean;
}

export interface ActionContext {
  readonly actor: Actor;
  /** When it happened, by the device. */
  readonly at: string;
  /** When it is applied: on the server, by the server's clock. */
  readonly now: string;
  readonly shootId: string | undefined;
  readonly workspace: MutableWorkspace;
  /** An id for a record that this action makes, the same wherever it runs. */
  newId(name: string): string;
  /** Another shoot, to change in the same action. A locked or removed one refuses, unless it is asked for. */
  day(shootId: string, options?: { evenLocked?: boolean; evenRemoved?: boolean }): MutableDay;
  trace(actionId: string): Trace | undefined;
  /** A project, whoever is acting. A device that does not hold it gets nothing, and the server does the rest. */
  project(projectId: string | undefined, options?: { evenEmpty?: boolean }): MutableProject | undefined;
  /** Those of these shoots that are neither locked nor removed, whoever is acting. */
  openDays(shootIds: Iterable<string>): MutableDay[];
  /** Those that this action has used so far, each with what it has changed there. */
  scopes(): WorkingCopy[];
  /** Records that this action takes back an earlier one. Each can be taken back once. */
  markUndone(actionId: string, trace: Trace): void;
  /** Runs another action as part of this one. */
  run(step: Step): void;
  /** Runs someone's earlier action as part of this one, with its own author, time and ids. */
  runAs(actor: Actor, action: Envelope): void;
  /** Asks for work that follows the commit, such as mail or a PDF. */
  enqueue<Payload>(kind: JobKind<Payload>, payload: Payload): void;
  /** Puts a notice in members' outboxes. The actor is never told of their own doing. */
  notify(memberIds: readonly string[], content: ModelTypes['noticeContent']): void;
}
