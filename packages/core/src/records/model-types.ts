/** The files in `model/` add to this, so that the floors below have their types without importing them. */
// biome-ignore lint/suspicious/noEmptyInterface: only an interface can be added to
export interface ModelTypes {}

type Collections = ModelTypes['collections'];
export type CollectionName = keyof Collections;
export type RecordOf<C extends CollectionName> = Collections[C]['schema']['_output'];
export type CollectionIn<S extends string> = {
  [C in CollectionName]: Collections[C]['scope'] extends S ? C : never;
}[CollectionName];
