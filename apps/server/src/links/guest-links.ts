import { timingSafeEqual } from 'node:crypto';
import { Refusal, SECOND } from '@shootday/core';
import type { Services } from '../services';
import type { OpenedDay } from '../shoots/open-day';
import { openDay } from '../shoots/open-day';
import type { GuestLink } from './guest';

export interface LinkKind {
  path: string;
  /** A token of one purpose never passes for another. */
  purpose: string;
  /** What the guest can do about a link that does not work. */
  advice: string;
}

export function linkTo({ workspace, day }: OpenedDay, recordId: string, expiresAt: number, generation = 0): GuestLink {
  return { workspaceId: workspace.settings.id, shootId: day.shoot.id, recordId, generation, expiresAt };
}

// Packed as bytes, not as a JWT, to keep a QR code coarse enough to scan from a phone in the sun.
const ID_BYTES = 16;
const CASE_AT = 3 * ID_BYTES;
const GENERATION_AT = CASE_AT + 1;
const EXPIRY_AT = GENERATION_AT + 3;
const BODY_BYTES = EXPIRY_AT + 5;
const SEAL_BYTES = 17;
const MASK_BYTES = 4;

const isMixedCase = (id: string): boolean => /[A-F]/.test(id) && /[a-f]/.test(id);

/** A bit for each of an id's 32 digits, set where it is a capital. */
function capitalsMask(id: string): Buffer {
  const mask = Buffer.alloc(MASK_BYTES);
  const bits = [...id.replaceAll('-', '')].reduce((all, digit, at) => all | (Number(/[A-F]/.test(digit)) << at), 0);
  mask.writeInt32BE(bits);
  return mask;
}

/** A token is signed when it is needed, so it stands in no record, job or log. */
export function guestPath({ keys }: Services, { path, purpose }: Omit<LinkKind, 'advice'>, link: GuestLink): string {
  const ids = [link.workspaceId, link.shootId, link.recordId];
  const body = Buffer.concat([Buffer.alloc(BODY_BYTES), ...(ids.some(isMixedCase) ? ids.map(capitalsMask) : [])]);
  body.write(ids.join('').replaceAll('-', ''), 'hex');
  // Apple's tools write UUIDs in capitals, and an id is kept as it was given.
  body[CASE_AT] = ids.reduce((bits, id, index) => bits | (Number(/[A-F]/.test(id)) << index), 0);
  body.writeUIntBE(link.generation, GENERATION_AT, 3);
  body.writeUIntBE(Math.ceil(link.expiresAt / SECOND), EXPIRY_AT, 5);
  const seal = keys.hash(`guest ${purpose}`, body).subarray(0, SEAL_BYTES);
  return `${path}/${Buffer.concat([body, seal]).toString('base64url')}`;
}

export function guestUrl(services: Services, kind: LinkKind, link: GuestLink): string {
  return services.publicUrl + guestPath(services, kind, link);
}

function readToken({ keys, clock }: Services, { purpose, advice }: LinkKind, token: string): GuestLink {
  const bytes = Buffer.from(token, 'base64url');
  const body = bytes.subarray(0, -SEAL_BYTES);
  const seal = keys.hash(`guest ${purpose}`, body).subarray(0, SEAL_BYTES);
  if (body.length < BODY_BYTES || !timingSafeEqual(seal, bytes.subarray(-SEAL_BYTES))) {
    throw new Refusal('not_found', `This link is not complete, or is not one of ours. ${advice}`);
  }
  const expiresAt = body.readUIntBE(EXPIRY_AT, 5) * SECOND;
  if (clock() >= expiresAt) throw new Refusal('expired', advice);
  function id(index: number): string {
    const hex = body.toString('hex', index * ID_BYTES, (index + 1) * ID_BYTES);
    const inCapitals = body.readUInt8(CASE_AT) & (1 << index);
    const mask = body.length > BODY_BYTES ? body.readInt32BE(BODY_BYTES + index * MASK_BYTES) : inCapitals ? ~0 : 0;
    return hex
      .replace(/./g, (digit, at: number) => (mask & (1 << at) ? digit.toUpperCase() : digit))
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }
  return {
    workspaceId: id(0),
    shootId: id(1),
    recordId: id(2),
    generation: body.readUIntBE(GENERATION_AT, 3),
    expiresAt,
  };
}

export interface OpenedLink extends OpenedDay {
  link: GuestLink;
}

/** The caller checks the generation. */
export async function openLink(services: Services, kind: LinkKind, token: string): Promise<OpenedLink> {
  const link = readToken(services, kind, token);
  return { link, ...(await openDay(await services.workspaceLogs.current(link.workspaceId), link.shootId)) };
}
