import { type Client, storeName } from '@shootday/client';
import { useAccount } from '@shootday/client/react';
import { memoize } from '@shootday/core';
import { useEffect, useMemo, useState } from 'react';

export interface UnsavedText {
  key: string;
  /** The page and the field that it was typed in. */
  path: string;
  where: string;
  text: string;
  /** What the field needs to take it up again. */
  resume?: unknown;
}

/** Text that is typed and not yet saved. It outlives its field and a reload, in this tab and for this person alone. */
class UnsavedTexts {
  /** Those that no field on the page shows. */
  stranded: readonly UnsavedText[] = [];
  private readonly texts: Map<string, UnsavedText>;
  private readonly shown = new Set<string>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly name: string) {
    this.texts = new Map(JSON.parse(sessionStorage.getItem(name) ?? '[]'));
    this.publish();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly any = (): boolean => this.texts.size > 0;

  get(key: string): UnsavedText | undefined {
    return this.texts.get(key);
  }

  set(key: string, unsaved: UnsavedText | undefined): void {
    if (unsaved?.text.trim()) this.texts.set(key, unsaved);
    else if (!this.texts.delete(key)) return;
    sessionStorage.setItem(this.name, JSON.stringify([...this.texts]));
    this.publish();
  }

  /** Says that a field shows this text, until the returned function is called. */
  show(key: string): () => void {
    this.shown.add(key);
    this.publish();
    return () => {
      this.shown.delete(key);
      this.publish();
    };
  }

  private publish(): void {
    const stranded = [...this.texts.values()].filter(({ key }) => !this.shown.has(key));
    if (stranded.length + this.stranded.length > 0) this.stranded = stranded;
    for (const listener of this.listeners) listener();
  }
}

export const unsavedTextsOf = memoize((client: Client) => new UnsavedTexts(`unsaved.${storeName(client.session)}`));

export interface TextKeeper {
  read(): UnsavedText | undefined;
  keep(unsaved: Omit<UnsavedText, 'key' | 'path'> | undefined): void;
}

/** Keeps what is typed in this page's field of this name. While the field does not show it, the top of the page does. */
export function useTextKeeper(name: string | undefined, shown = true): TextKeeper {
  const { client } = useAccount();
  const texts = name === undefined ? undefined : client && unsavedTextsOf(client);
  const [path] = useState(location.pathname);
  const key = `${path} ${name}`;
  useEffect(() => (shown ? texts?.show(key) : undefined), [texts, key, shown]);
  return useMemo(
    () => ({ read: () => texts?.get(key), keep: (unsaved) => texts?.set(key, unsaved && { ...unsaved, key, path }) }),
    [texts, key, path],
  );
}

/** Shows text at the top of the page that could not be saved after its field had closed. */
export function strandText(client: Client, where: string, text: string): void {
  const key = client.newId();
  unsavedTextsOf(client).set(key, { key, path: location.pathname, where, text });
}
