import { Refusal } from '@shootday/core';
import type { SheetKind } from '../sheets/sheets';
import { readTyped } from '../typed/read-typed';
import { decode } from './decode';
import { isTabular, readDelimited } from './delimited';
import { readFinalDraft } from './final-draft';
import { readFountain } from './fountain';
import { checkFileSize } from './limits';
import type { Table } from './table';
import { unreadable } from './unreadable';
import { readVcards } from './vcard';

const OTHER_FORMATS = [
  [/^%PDF/, 'a PDF'],
  [/^\xd0\xcf/, 'an old Excel workbook, or one with a password'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8)/, 'a picture'],
  [/^\{\\rt/, 'a word processor’s document'],
] as const;

const signatureOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 4));

/** A scene heading stands alone after a blank line or a transition. */
const SCENE_HEADING =
  /(?:^|\n[ \t]*\n|\*\/\n| (?:TO|IN):\n)[ \t]*[*_]*(?:(?:int|ext|est|i\/e)[./ ]|\d+[a-z]?\.? +(?:int|ext)\.|\.[\p{L}\d])[^\n\t;,]*(?:, [^\n\t;,]+)*(?:\n|$)/iu;
const TITLE_PAGE = /^\s*title:.*\n\s*(credit|authors?|draft date):/i;

/** A file that is text. Its content says which format it is, since names and extensions often mislead. */
export function openText(bytes: Uint8Array, kind: SheetKind): Table {
  checkFileSize(bytes.length);
  for (const [signature, what] of OTHER_FORMATS) if (signature.test(signatureOf(bytes))) throw unreadable(what);
  const text = decode(bytes);
  const start = text.slice(0, 5000);
  if (!text.trim()) throw new Refusal('invalid', 'The file is empty.');
  if (/^BEGIN:VCARD/im.test(start)) return readVcards(text);
  if (start.includes('<FinalDraft')) return readFinalDraft(text);
  if (/\0\0|^\s*(<\?xml|<!doctype|<html|\[?\s*\{\s*")/i.test(start)) throw unreadable();
  const typed = readTyped(text, kind);
  // A typed shot list has scene headings too.
  if (kind === 'shots' && typed && !typed.typed?.doubt) return typed;
  if ((TITLE_PAGE.test(start) || SCENE_HEADING.test(text)) && !isTabular(text)) return readFountain(text);
  return typed ?? readDelimited(text);
}

/** A file's sheets. It throws a `Refusal` for one that is too large, damaged or of another format. */
export async function openFile(bytes: Uint8Array, kind: SheetKind): Promise<Table[]> {
  checkFileSize(bytes.length);
  return signatureOf(bytes) === 'PK\x03\x04'
    ? (await import('./workbook')).readWorkbook(bytes)
    : [openText(bytes, kind)];
}
