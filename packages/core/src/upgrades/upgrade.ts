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
  /** Rewrites a queued or held action, or one step of a batch. */
  step?(step: Step): Step;
}

export function defineUpgrade<const Name extends string>(upgrade: Upgrade<Name>): Upgrade {
  return upgrade;
}

export function upgradeAction<Action extends Step>(upgrade: Upgrade, action: Action): Action {
  const { actions } = action.args ?? {};
  if (action.type !== 'batch' || !Array.isArray(actions)) return { ...action, ...upgrade.step?.(action) };
  return { ...action, args: { ...action.args, actions: actions.map((step) => upgradeAction(upgrade, step)) } };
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
