import { createHash } from 'node:crypto';
import { type DocumentRef, type FileRef, isPdf, PDF } from '@shootday/core';
import type { Services } from '../services';
import { cleanImage, imageTypeOf } from './clean-image';
import { openImage } from './shrink-image';

type Named = Pick<DocumentRef, 'sha256'> & Partial<DocumentRef>;
type WithStorage = Pick<Services, 'storage'>;

export function sha256Of(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export const uploadsFolder = (workspaceId: string): string => `${workspaceId}/uploads`;

/** An upload is kept under the hash of the bytes that were sent, so sending them again changes nothing. */
export function uploadKey(workspaceId: string, { sha256, contentType }: Named): string {
  // A PDF has a key of its own, so that it is never opened as an image.
  return `${uploadsFolder(workspaceId)}/${sha256}${contentType === PDF ? '-pdf' : ''}`;
}

export const hashOfUpload = (key: string): string | undefined => /\/([0-9a-f]{64})(-pdf)?$/.exec(key)?.[1];

// An empty file that says that the upload will never be there: it was no image, or it has been erased.
const barKey = (workspaceId: string, file: Named): string => `${uploadKey(workspaceId, file)}.barred`;

export async function isBarred({ storage }: WithStorage, workspaceId: string, file: Named): Promise<boolean> {
  return (await storage.read(barKey(workspaceId, file))) !== undefined;
}

/** Removes an upload, and keeps a device that still holds it from bringing it back. */
export async function barUpload({ storage }: WithStorage, workspaceId: string, file: Named): Promise<void> {
  await storage.create(barKey(workspaceId, file), new Uint8Array());
  await storage.remove(uploadKey(workspaceId, file));
}

/** Stores the cleaned image, or nothing if the bytes are not one. */
export async function keepUpload(services: Services, workspaceId: string, bytes: Buffer): Promise<FileRef | undefined> {
  const named = { sha256: sha256Of(bytes) };
  const contentType = imageTypeOf(bytes);
  const clean = await cleanImage(bytes, services.builtDir);
  if (!contentType || !clean || (await isBarred(services, workspaceId, named))) return undefined;
  await services.storage.create(uploadKey(workspaceId, named), clean);
  return { ...named, contentType, size: bytes.length };
}

/** Stores an image as `keepUpload` does, and a PDF as it came. */
export async function keepDocument(
  services: Services,
  workspaceId: string,
  bytes: Buffer,
  contentType: string | undefined,
): Promise<DocumentRef | undefined> {
  if (contentType !== PDF) return keepUpload(services, workspaceId, bytes);
  if (!isPdf(bytes)) return undefined;
  const file = { sha256: sha256Of(bytes), contentType, size: bytes.length } as const;
  await services.storage.create(uploadKey(workspaceId, file), bytes);
  return file;
}

/** Stores a picture that our own code drew, such as a sample's signature, as a PNG. */
export async function keepDrawing(
  services: WithStorage,
  workspaceId: string,
  svg: string,
): Promise<FileRef | undefined> {
  const png = await (await openImage(Buffer.from(svg))).png().toBuffer();
  const file = { sha256: sha256Of(png), contentType: 'image/png', size: png.length } as const;
  if (await isBarred(services, workspaceId, file)) return undefined;
  await services.storage.create(uploadKey(workspaceId, file), png);
  return file;
}

/** Nothing, until it has arrived. */
export async function readUpload(
  { storage }: WithStorage,
  workspaceId: string,
  file?: Named,
): Promise<Buffer | undefined> {
  return file && storage.read(uploadKey(workspaceId, file));
}

/** An image for a PDF or a page. */
export function imageDataUri(bytes: Buffer | undefined): string | undefined {
  return bytes && `data:${imageTypeOf(bytes)};base64,${bytes.toString('base64')}`;
}

/** The same as a JPEG that prints well an inch wide, for a document that holds hundreds. */
export async function thumbnailDataUri(bytes: Buffer | undefined): Promise<string | undefined> {
  if (!bytes) return undefined;
  const image = (await openImage(bytes)).resize(256, 144, { fit: 'inside', withoutEnlargement: true });
  const jpeg = await image.flatten({ background: 'white' }).jpeg({ quality: 75 }).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}
