import XMLBuilder from 'fast-xml-builder';
import type { LoggedClip } from './logged-clips';

/** Keys that start with `@` are attributes. What is undefined is left out. */
export type XmlElement = Record<string, unknown>;

export interface XmlOptions {
  /** Where the cards' folders are on the editor's computer. */
  folder?: string;
}

const NOT_IN_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export function writeXml(root: string, content: XmlElement): string {
  const builder = new XMLBuilder({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    suppressBooleanAttributes: false,
    suppressEmptyNode: true,
    format: true,
  });
  const body = builder.build({ [root]: content }).replace(NOT_IN_XML, ' ');
  return `<?xml version="1.0" encoding="UTF-8"?>\n<!DOCTYPE ${root}>\n${body}`;
}

/** The path of a file URL. A browser is never told where a dropped folder is, so someone must say. */
export function urlPath({ file, name }: LoggedClip, { folder = '' }: XmlOptions): string {
  const parts = [...folder.split(/[\\/]/), ...(file?.path ?? file?.name ?? name).split('/')].filter(Boolean);
  return `/${parts.map(encodeURIComponent).join('/')}`.replace(/^(\/[A-Z])%3A/i, '$1:');
}
