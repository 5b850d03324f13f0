import { z } from 'zod';
import { pick } from '../records/lists';
import type { CollectionIn, CollectionName, RecordOf } from '../records/model-types';
import type { Workspace } from '../records/scopes';
import { editorOf, type MutableDay, type MutableProject, type MutableWorkspace } from '../records/working-copy';
import { fieldLabel } from '../text';
import type { ActionContext, Actor } from './context';
import { type Action, IdAndWas } from './define-action';
import { type Values, withEmptyAs } from './field-changes';

type StateOf<C extends CollectionName> =
  C extends CollectionIn<'shoot'> ? MutableDay : C extends CollectionIn<'project'> ? MutableProject : MutableWorkspace;

type ScopeOf<C extends CollectionName> =
  C extends CollectionIn<'shoot'>
    ? { scope?: 'shoot' }
    : { scope: C extends CollectionIn<'project'> ? 'project' : 'workspace' };

/** Any of the fields. `null` clears one that is optional. */
export type Edit<Fields> = { [F in keyof Fields]?: undefined extends Fields[F] ? Fields[F] | null : Fields[F] };
type EditArgs<Fields> = { id: string; set: Edit<Fields>; was?: Values };
type EditSchema<Fields> = z.ZodType<EditArgs<Fields>, EditArgs<Fields>>;

interface EditRules<Type, C extends CollectionName, Fields> {
  type: Type;
  allowed: readonly Actor['role'][];
  permits?(actor: Actor, args: object, workspace: Workspace): boolean;
  collection: C;
  /** The fields that a person may type. */
  fields: Fields;
  name(record: RecordOf<C>): string;
  /** Other values that the edit rests on, so that a change to one of them is a conflict too. */
  restsOn?(record: RecordOf<C>, set: Values): Values;
  /** What else must follow from the edit, or forbids it. */
  follow?(
    state: StateOf<C>,
    edit: { before: RecordOf<C>; after: RecordOf<C>; set: Values },
    context: ActionContext,
  ): void;
  final?: boolean;
  onProject?: string;
}

export function editOf<Fields extends z.ZodObject>(
  fields: Fields,
): z.ZodType<Edit<z.output<Fields>>, Edit<z.output<Fields>>> {
  const settable = Object.entries<z.ZodType>(fields.shape).map(([field, schema]) => [
    field,
    schema instanceof z.ZodOptional ? schema.nullable().optional() : schema.optional(),
  ]);
  return z.strictObject(Object.fromEntries(settable)) as never;
}

/** The `{id, set, was}` action of a collection. The fields in `set` can conflict. */
export function defineEdit<const Type extends string, C extends CollectionName, Fields extends z.ZodObject>(
  rules: EditRules<Type, C, Fields> & ScopeOf<C>,
): Action<Type, EditSchema<z.output<Fields>>> {
  const { type, allowed, permits, collection, final, onProject } = rules;
  return {
    type,
    allowed,
    permits,
    final,
    onProject,
    scope: rules.scope ?? 'shoot',
    args: IdAndWas.extend({ set: editOf(rules.fields) }) as unknown as EditSchema<z.output<Fields>>,
    describe(state, { id, set }) {
      const name = rules.name(editorOf(state, collection).require(id) as RecordOf<C>);
      return `Edit ${name}: ${Object.keys(set).map(fieldLabel).join(', ').toLowerCase()}`;
    },
    seen(state, { id, set }) {
      const record = editorOf(state, collection).require(id);
      return { ...rules.restsOn?.(record as RecordOf<C>, set), ...pick(record, Object.keys(set)) };
    },
    wants: ({ set }) => set,
    apply(state, { id, set }, context) {
      const editor = editorOf(state, collection);
      const before = editor.require(id) as RecordOf<C>;
      const after = editor.update(id, withEmptyAs(undefined, set)) as RecordOf<C>;
      rules.follow?.(state as StateOf<C>, { before, after, set }, context);
    },
  };
}
