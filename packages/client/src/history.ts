import {
  type Envelope,
  importCheckIn,
  messageOf,
  Refusal,
  type Step,
  scopeOf,
  stampedFields,
  step,
  type Trace,
  toMs,
} from '@shootday/core';

const KEPT = 100;

/** What a device keeps of an action, to offer Undo or to correct its time. */
export interface Receipt {
  action: Envelope;
  summary: string;
  undoable: boolean;
  /** It recorded when something happened, so that time can be corrected. */
  timed: boolean;
  /** The device lacked some of the records that it needed, so the server may have done it differently. */
  isGuess?: boolean;
  /** An import's check for doubled rows, which each redo must pass too. */
  check?: Step;
}

export function receiptOf(action: Envelope, summary: string, trace: Trace | undefined): Receipt {
  const undoable = trace !== undefined && !trace.final && trace.changes.length > 0;
  const timed = undoable && trace.changes.some((change) => stampedFields(change, action.at).length > 0);
  const check = action.type === 'batch' ? importCheckIn(action.args.actions as Step[]) : undefined;
  return { action, summary, undoable, timed, check };
}

function naming({ summary }: Receipt, verb: string): (error: unknown) => never {
  return (error) => {
    throw new Error(`“${summary}” cannot be ${verb}. ${messageOf(error)}`);
  };
}

/** An undo or a redo that changed nothing here is left to the server. */
const summaryOf = ({ summary, undoable }: Receipt): string =>
  undoable ? summary : `${summary}, once the server has it`;

/** What this person did since the app opened and can still take back. */
export class History {
  /** The latest first. */
  receipts: readonly Receipt[] = [];
  /** Each undo since the last change, under the summary of what it took back. The latest is last. */
  private undone: Receipt[] = [];
  /** Then the next undo or redo may need records that have yet to arrive. */
  private lastWasLeftToServer = false;
  private readonly corrections = new WeakMap<Receipt, Receipt>();

  constructor(
    private readonly send: (step: Step, reversesGuess?: boolean) => Promise<Receipt>,
    private readonly now: () => number,
    private readonly wasRefused: (actionId: string) => boolean,
  ) {}

  record(receipt: Receipt): void {
    if (!receipt.undoable) return;
    this.keep(receipt);
    this.undone = [];
    this.lastWasLeftToServer = false;
  }

  timeOf(receipt: Receipt): string {
    return String(this.corrections.get(receipt)?.action.args.to ?? receipt.action.at);
  }

  async undo(receipt: Receipt): Promise<string> {
    const undo = await this.reverse('Undo', receipt);
    this.undone.push(undo);
    this.receipts = this.receipts.filter((other) => other !== receipt);
    return summaryOf(undo);
  }

  /** Undoes the latest change, and gives its summary. One that is refused is forgotten, so that it blocks no earlier one. */
  async undoLatest(): Promise<string | undefined> {
    const [latest, ...earlier] = this.receipts;
    this.receipts = earlier;
    return latest && this.undo(latest).catch(naming(latest, 'undone'));
  }

  /** Takes the latest undo back, and gives the summary of what is done again. */
  async redo(): Promise<string | undefined> {
    const undo = this.undone.pop();
    if (!undo) return undefined;
    const redo = await this.reverse('Redo', undo).catch(naming(undo, 'redone'));
    this.keep(redo);
    return summaryOf(redo);
  }

  async retime(receipt: Receipt, to: string): Promise<void> {
    if (toMs(to) > this.now()) throw new Refusal('invalid', 'That time has not come yet.');
    const { action } = receipt;
    if (this.corrections.has(receipt)) await this.afterCorrection(receipt, 'Correct a time');
    this.corrections.set(receipt, await this.send(step('retime', { actionId: action.id, to }, scopeOf(action))));
  }

  private keep(receipt: Receipt): void {
    this.receipts = [receipt, ...this.receipts.slice(0, KEPT - 1)];
  }

  private async reverse(verb: 'Undo' | 'Redo', receipt: Receipt): Promise<Receipt> {
    const { summary, action, check } = receipt;
    if (this.wasRefused(action.id)) throw new Refusal('not_found', 'The server did not apply it.');
    const steps = [step('undo', { actionId: action.id }), ...(check && verb === 'Redo' ? [check] : [])];
    const reversal = await this.afterCorrection(receipt, `${verb}: ${summary}`, ...steps);
    this.lastWasLeftToServer = !reversal.undoable;
    return { ...reversal, summary, check, isGuess: receipt.isGuess || reversal.isGuess || !reversal.undoable };
  }

  /** An action can only be reversed from the values that it wrote, so a correction of its time is reversed first. */
  private async afterCorrection(receipt: Receipt, summary: string, ...steps: Step[]): Promise<Receipt> {
    const correction = this.corrections.get(receipt);
    const actions = correction ? [step('undo', { actionId: correction.action.id }), ...steps] : steps;
    const sent = await this.send(
      step('batch', { summary, actions }, scopeOf(receipt.action)),
      receipt.isGuess || this.lastWasLeftToServer,
    );
    this.corrections.delete(receipt);
    return sent;
  }
}
