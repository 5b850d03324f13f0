import type { Step } from '../actions/envelope';
import type { ScopeKind } from '../records/collection';
import type { AnyRecord } from '../records/fields';

export type RecordsByCollection<Name extends string = string> = Record<Name, AnyRecord[]>;

/**
 * A change to the shape of stored data. It is pure, and uses none of today's schemas or rules, which will move on.
 * It must leave alone what is already in the new shape, since an older app may have pulled that from a newer server.
 */
export interface Upgrade<Name extends string = string> {
  /** Unique, with no full stop. The database remembers it. */
  name: string;
  scope: ScopeKind;
  /** All that it reads or writes. One may be new, or no longer in use. */
  collections: readonly Name[];
  /**
   * Given one scope's records, returns each collection that it changes, whole. The server passes removed records too.
   * A device passes only what it may see: a shooter's lacks fields, and a shoot in the list comes without its day.
   */
  records?(records: RecordsByCollection<Name>, scope: string): Partial<RecordsByCollection<Name>>;
  /** Rewrites a queued or held action, or one step of a batch. It may give a batch. */
  step?(step: Step): Step;
}

export function defineUpgrade<const Name extends string>(upgrade: Upgrade<Name>): Upgrade {
  return upgrade;
}

const stepsIn = ({ type, args }: Step): Step[] | undefined =>
  type === 'batch' && Array.isArray(args?.actions) ? args.actions : undefined;

const flattened = (step: Step): Step[] => stepsIn(step)?.flatMap(flattened) ?? [step];

export function upgradeAction<Action extends Step>(upgrade: Upgrade, action: Action): Action {
  const upgraded = { ...action, ...upgrade.step?.(action) };
  const actions = stepsIn(upgraded)?.flatMap((step) =>
    flattened(
      stepsIn(action) ? upgradeAction(upgrade, action.shootId ? { shootId: action.shootId, ...step } : step) : step,
    ),
  );
  return actions ? { ...upgraded, args: { ...upgraded.args, actions } } : upgraded;
}

/** Held actions are records, so an upgrade that rewrites actions brings a second one for them. */
export function withHeldActions(upgrade: Upgrade): Upgrade[] {
  if (!upgrade.step) return [upgrade];
  const ofHeldActions = defineUpgrade({
    name: `${upgrade.name}, in held actions`,
    scope: 'shoot',
    collections: ['heldActions'],
    records: ({ heldActions }) => ({
      heldActions: heldActions.map((held) =>
        held.actionJson
          ? { ...held, actionJson: JSON.stringify(upgradeAction(upgrade, JSON.parse(String(held.actionJson)))) }
          : held,
      ),
    }),
  });
  return [upgrade, ofHeldActions];
}
