import { Refusal } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { readTyped } from '../typed/read-typed';
import { charsetDoubt, charsetOf, decode } from './decode';
import { isTabular, readDelimited } from './delimited';
import { readFinalDraft } from './final-draft';
import { readFountain } from './fountain';
import { checkFileSize } from './limits';
import { looseHeadingIn, withBareNumbers } from './screenplay';
import type { Table } from './table';
import { notText, unreadable } from './unreadable';
import { readVcards } from './vcard';

/** A scene heading stands alone after a blank line or a transition. */
const SCENE_HEADING =
  /(?:^|\n[ \t]*\n|\*\/\n| (?:TO|IN):\n)[ \t]*[*_]*(?:(?:int|ext|est|i\/e)[./ ]|\d+[a-z]?\.? +(?:int|ext)\.|\.[\p{L}\d])[^\n\t;,]*(?:, [^\n\t;,]+)*(?:\n|$)/iu;
const TITLE_PAGE = /^\s*title:.*\n\s*(credit|authors?|draft date):/i;

function tableOf(text: string, kind: SheetKind): Table {
  const start = text.slice(0, 5000);
  if (!text.trim()) throw new Refusal('invalid', 'The file is empty.');
  if (/^BEGIN:VCARD/im.test(start)) return readVcards(text);
  if (start.includes('<FinalDraft')) return readFinalDraft(text);
  if (start.includes('\0\0')) throw notText();
  if (/^\s*(<\?xml|<!doctype|<html|\[?\s*\{\s*")/i.test(start)) throw unreadable();
  const typed = readTyped(text, kind);
  // A typed shot list or one-liner has scene headings too.
  if (typed && (kind === 'shots' ? !typed.typed?.doubt : typed.typed?.fields.includes('pageEighths'))) return typed;
  const script = kind === 'script' ? withBareNumbers(text) : text;
  const hasScenes = SCENE_HEADING.test(script) || (kind === 'script' && start.split('\n').some(looseHeadingIn));
  if ((TITLE_PAGE.test(start) || hasScenes) && !isTabular(text)) return readFountain(script);
  return typed ?? readDelimited(text);
}

/** A file that is text. Without `charset`, one that is not Unicode is read by a guess that must be confirmed. */
export function openText(bytes: Uint8Array, kind: SheetKind, charset?: string): Table {
  checkFileSize(bytes.length);
  const guess = charset ? undefined : charsetOf(bytes);
  const table = tableOf(decode(bytes, charset ?? guess), kind);
  return guess ? { ...table, charsetDoubt: charsetDoubt(bytes, guess) } : table;
}
