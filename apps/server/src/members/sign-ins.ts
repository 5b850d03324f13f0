import { randomBytes, randomInt } from 'node:crypto';
import { DAY, INVITATION_DAYS, MINUTE, Refusal, SIGN_IN_MINUTES } from '@shootday/core';
import type { Filter } from 'mongodb';
import type { SignInDocument } from '../database/database';
import type { Services } from '../services';
import { type Grants, grantsFor } from './grants';
import { countUse, forgetUses, type Limit, requireUsesLeft } from './limits';

// Both count by address, not by network: a whole crew signs in from behind one set's Wi-Fi.
const SENDS: Limit = {
  name: 'sign-in sends',
  max: 8,
  minutes: 15,
  message: 'Too many codes were sent to this address.',
};
const TRIES: Limit = {
  name: 'sign-in tries',
  max: 8,
  minutes: 15,
  message: 'Too many wrong codes. The link in the mail still works.',
};
// Stops guesses that are spread over many addresses. It is above all the wrong tries of 150 people, and never stops a link.
const WRONG_FROM_A_NETWORK: Limit = {
  name: 'wrong sign-ins',
  max: 1500,
  minutes: 15,
  message: 'Too many wrong tries came from this network. The link in a new mail still works.',
};

type Proof = { code: string; link: string };

/** What a code or link proves. */
export interface Identity {
  email: string;
  grants: Grants;
  /** The sign-in that asked for it, if one did. It ends with that sign-in. */
  parentId?: string;
}

/** One-time codes and links: random, short-lived, and stored only as keyed hashes. */
export class SignIns {
  constructor(private readonly options: Pick<Services, 'database' | 'keys' | 'clock'>) {}

  /** For a member who asks. By mail, it opens all their workspaces. */
  async request(email: string, only?: Grants): Promise<Proof> {
    const grants = only ?? (await grantsFor(this.options.database, email));
    await countUse(this.options, SENDS, this.hash(email));
    return this.create('sign-in', SIGN_IN_MINUTES * MINUTE, { email, grants });
  }

  /** For a member whom the caller vouches for: someone already signed in, or the server's operator. */
  async issue({ email, grants, parentId }: Partial<Identity> & { email: string }): Promise<Proof> {
    const identity = { email, parentId, grants: grants ?? (await grantsFor(this.options.database, email)) };
    await forgetUses(this.options.database, [TRIES], this.hash(email));
    return this.create('sign-in', SIGN_IN_MINUTES * MINUTE, identity);
  }

  /** An invitation's link. */
  async invite(identity: Identity): Promise<string> {
    return (await this.create('sign-in', INVITATION_DAYS * DAY, identity)).link;
  }

  /** Spends a code or a link, and returns what it proves. */
  async spend({ email, code, link }: Partial<Proof> & { email?: string }, networkAddress: string): Promise<Identity> {
    const network = this.hash(networkAddress);
    if (link === undefined) {
      await requireUsesLeft(this.options, WRONG_FROM_A_NETWORK, network);
      await countUse(this.options, TRIES, this.hash(email ?? ''));
    }
    const spent = await this.take(
      'sign-in',
      link === undefined ? { email, codeHash: this.hash(`${email} ${code}`) } : { linkHash: this.hash(link) },
    );
    if (!spent?.email) {
      await countUse(this.options, WRONG_FROM_A_NETWORK, network);
      throw new Refusal(
        'unauthorized',
        link === undefined
          ? 'That code is wrong or has expired.'
          : 'That link has been used or has expired. Ask for a new code.',
      );
    }
    await forgetUses(this.options.database, [SENDS, TRIES], this.hash(spent.email));
    return { email: spent.email, grants: spent.grants ?? {}, parentId: spent.parentId };
  }

  /** The path of a link that creates a workspace. */
  async workspaceLink(): Promise<string> {
    return `/plan/setup#link=${(await this.create('workspace', DAY)).link}`;
  }

  async spendWorkspaceLink(link: string): Promise<void> {
    if (!(await this.take('workspace', { linkHash: this.hash(link) }))) {
      throw new Refusal('expired', 'This link has been used or has expired. Run “shootday workspace” for a new one.');
    }
  }

  private async create(purpose: SignInDocument['purpose'], lifetime: number, identity?: Identity): Promise<Proof> {
    const { database, clock } = this.options;
    const code = String(randomInt(100_000_000)).padStart(8, '0');
    const link = randomBytes(24).toString('base64url');
    await database.signIns.deleteMany({ expiresAt: { $lte: new Date(clock()) } });
    await database.signIns.insertOne({
      purpose,
      ...identity,
      // Eight digits are too few to stand for days.
      codeHash: identity && lifetime <= SIGN_IN_MINUTES * MINUTE ? this.hash(`${identity.email} ${code}`) : undefined,
      linkHash: this.hash(link),
      expiresAt: new Date(clock() + lifetime),
    });
    return { code, link };
  }

  private take(purpose: SignInDocument['purpose'], proof: Filter<SignInDocument>): Promise<SignInDocument | null> {
    return this.options.database.signIns.findOneAndDelete({
      ...proof,
      purpose,
      expiresAt: { $gt: new Date(this.options.clock()) },
    });
  }

  private hash(text: string): string {
    return this.options.keys.hash('sign-in', text).toString('base64url');
  }
}
