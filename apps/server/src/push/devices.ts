import { isSignedOut, type Member, type PushTarget } from '@shootday/core';
import type { Database, PushDeviceDocument } from '../database/database';
import type { Caller } from '../services';
import type { WorkspaceLog } from '../sync/workspace-log';

/** A device is one sign-in. It hears from the workspace that it last had open. */
export async function registerDevice(
  { pushDevices }: Database,
  { member, signIn, workspaceLog: { workspaceId } }: Caller,
  target: PushTarget,
): Promise<void> {
  const address = target.subscription?.endpoint ?? target.expoToken ?? '';
  // Whoever had this phone before may have signed out with no signal.
  await pushDevices.deleteMany({ address, _id: { $ne: signIn.id } });
  await pushDevices.replaceOne(
    { _id: signIn.id },
    { workspaceId, memberId: member.id, signIn, address, target, createdAt: new Date() },
    { upsert: true },
  );
}

/** Only those whose sign-in still stands. */
export async function devicesOf(
  { pushDevices }: Database,
  workspaceId: string,
  members: readonly Member[],
): Promise<PushDeviceDocument[]> {
  const devices = await pushDevices.find({ workspaceId, memberId: { $in: members.map(({ id }) => id) } }).toArray();
  return devices.filter(({ memberId, signIn }) =>
    members.some((member) => member.id === memberId && !isSignedOut(member, signIn)),
  );
}

/** Where a device takes its pushes, and its member, if they are still signed in to this workspace. */
export async function findDevice(
  { pushDevices }: Database,
  workspaceLog: WorkspaceLog,
  deviceId: string,
): Promise<PushTarget & { member?: Member }> {
  const device = await pushDevices.findOne({ _id: deviceId });
  const member = (await workspaceLog.workspace()).members.get(device?.memberId);
  const isSignedIn = member && device?.workspaceId === workspaceLog.workspaceId && !isSignedOut(member, device.signIn);
  return { ...device?.target, member: isSignedIn ? member : undefined };
}
