/** What every store must do. Each test runner passes in its own `test` and `expect`. */
export function storeContract({ test, expect }, openStore) {
  let opened = 0;
  const freshName = () => `contract-${opened++}`;

  test('lists one shelf in the order of its keys', async () => {
    const store = await openStore(freshName());
    await store.transact((shelves) =>
      Promise.all([
        shelves.put('a', '02', 'two'),
        shelves.put('a/b', '00', 'other'),
        shelves.put('a', '10', 'ten'),
        shelves.put('a', '01', 'one'),
      ]),
    );
    expect(await store.transact((shelves) => shelves.list('a'))).toEqual(['one', 'two', 'ten']);
  });

  test('replaces, deletes and clears, and leaves other shelves alone', async () => {
    const store = await openStore(freshName());
    const left = await store.transact(async (shelves) => {
      for (const shelf of ['a', 'b']) for (const key of ['1', '2']) await shelves.put(shelf, key, 'first');
      await shelves.put('a', '1', 'second');
      await shelves.delete('a', '2');
      await shelves.clear('b');
      return [await shelves.list('a'), await shelves.list('b'), await shelves.get('a', '2')];
    });
    expect(left).toEqual([['second'], [], undefined]);
  });

  test('keeps any text whole across a restart', async () => {
    const name = freshName();
    const value = { note: `张伟 'Zoë' "🎬"; --\n\u0000`, takes: [1, null] };
    const store = await openStore(name);
    await store.transact((shelves) => shelves.put("it's", '%', value));
    await store.close();
    expect(await (await openStore(name)).transact((shelves) => shelves.get("it's", '%'))).toEqual(value);
  });

  test('keeps nothing of a transaction that fails, and all of those beside it', async () => {
    const store = await openStore(freshName());
    const count = (fails) =>
      store.transact(async (shelves) => {
        await shelves.put('a', 'count', ((await shelves.get('a', 'count')) ?? 0) + 1);
        if (fails) throw new Error('Disk full');
      });
    const results = await Promise.allSettled([false, true, false, false].map(count));
    expect(results.map(({ reason }) => reason?.message)).toEqual([undefined, 'Disk full', undefined, undefined]);
    expect(await store.transact((shelves) => shelves.get('a', 'count'))).toBe(3);
  });
}
