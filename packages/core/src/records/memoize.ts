/** Remembers a result for as long as its argument lives, so that it is the same object until the data changes. */
export function memoize<From extends object, To>(derive: (from: From) => To): (from: From) => To {
  const results = new WeakMap<From, To>();
  return (from) => {
    if (!results.has(from)) results.set(from, derive(from));
    return results.get(from) as To;
  };
}

/** The server changes a table in place, so a result is kept by the table's list of records, and not by the table. */
export function memoizeRows<Row, To>(derive: (records: readonly Row[]) => To): (rows: { all(): readonly Row[] }) => To {
  const fromList = memoize(derive);
  return (rows) => fromList(rows.all());
}
