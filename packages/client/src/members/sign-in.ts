import {
  type Address,
  CANNOT_SIGN_IN,
  CodeRequest,
  type NewWorkspace,
  Refusal,
  type ServerInfo,
  type SignedIn,
  signInAddress,
  TokenRequest,
  validate,
} from '@shootday/core';
import { Api } from '../api/api';
import type { Session } from './session';

async function ask<T>(request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    throw error instanceof Refusal && error.code !== 'unavailable' ? error : new Refusal('unavailable', CANNOT_SIGN_IN);
  }
}

async function openSession(serverUrl: string, path: string, body: unknown): Promise<Session> {
  const signedIn = await ask(new Api({ serverUrl }).post<SignedIn>(path, body));
  return { ...signedIn, serverUrl, workspaceId: signedIn.members[0]?.workspaceId ?? '' };
}

export function serverInfo(serverUrl: string): Promise<ServerInfo> {
  return new Api({ serverUrl }).get('health');
}

export async function requestCode(serverUrl: string, address: string, app: 'phone' | 'planner'): Promise<void> {
  await ask(new Api({ serverUrl }).post('auth/code', validate(CodeRequest, { ...signInAddress(address), app })));
}

export async function signIn(
  serverUrl: string,
  proof: (Address & { code: string }) | { link: string },
): Promise<Session> {
  return openSession(serverUrl, 'auth/token', validate(TokenRequest, proof));
}

export function createWorkspace(serverUrl: string, settings: NewWorkspace): Promise<Session> {
  return openSession(serverUrl, 'workspaces', settings);
}
