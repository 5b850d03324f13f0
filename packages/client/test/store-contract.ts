/** What every store must do. Each test runner passes in its own `test` and `expect`. */
export function storeContract({ test, expect }, openStore) {
  let opened = 0;
  const freshName = () => `contract-${opened++}`;

  test('lists one bucket in the order of its keys', async () => {
    const store = await openStore(freshName());
    await store.transact((tx) =>
      Promise.all([
        tx.put('a', '02', 'two'),
        tx.put('a/b', '00', 'other'),
        tx.put('a', '10', 'ten'),
        tx.put('a', '01', 'one'),
      ]),
    );
    expect(await store.transact((tx) => tx.list('a'))).toEqual(['one', 'two', 'ten']);
  });

  test('replaces, deletes and clears, and leaves other buckets alone', async () => {
    const store = await openStore(freshName());
    const left = await store.transact(async (tx) => {
      for (const bucket of ['a', 'b']) for (const key of ['1', '2']) await tx.put(bucket, key, 'first');
      await tx.put('a', '1', 'second');
      await tx.delete('a', '2');
      await tx.clear('b');
      return [await tx.list('a'), await tx.list('b'), await tx.get('a', '2')];
    });
    expect(left).toEqual([['second'], [], undefined]);
  });

  test('keeps any text whole across a restart', async () => {
    const name = freshName();
    const value = { note: `张伟 'Zoë' "🎬"; --\n\u0000`, takes: [1, null] };
    const store = await openStore(name);
    await store.transact((tx) => tx.put("it's", '%', value));
    await store.close();
    expect(await (await openStore(name)).transact((tx) => tx.get("it's", '%'))).toEqual(value);
  });

  test('keeps nothing of a transaction that fails, and all of those beside it', async () => {
    const store = await openStore(freshName());
    const count = (fails) =>
      store.transact(async (tx) => {
        await tx.put('a', 'count', ((await tx.get('a', 'count')) ?? 0) + 1);
        if (fails) throw new Error('Disk full');
      });
    const results = await Promise.allSettled([false, true, false, false].map(count));
    expect(results.map(({ reason }) => reason?.message)).toEqual([undefined, 'Disk full', undefined, undefined]);
    expect(await store.transact((tx) => tx.get('a', 'count'))).toBe(3);
  });
}
