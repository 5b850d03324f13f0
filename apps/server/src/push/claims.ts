import type { Database, PushClaimDocument } from '../database/database';

// The open app and the server can both show a message on a device. Whichever claims it first does.

type Claimant = PushClaimDocument['by'];

export const claimId = (deviceId: string, key: string): string => `${deviceId}/${key}`;

/** Returns who had it already. Nobody, if this claim is the first. */
export async function claim(
  { pushClaims }: Database,
  deviceId: string,
  key: string,
  by: Claimant,
  latest: Pick<PushClaimDocument, 'scheduled'> = {},
): Promise<Claimant | undefined> {
  const earlier = await pushClaims.findOneAndUpdate(
    { _id: claimId(deviceId, key) },
    { $setOnInsert: { by, createdAt: new Date() }, $set: latest },
    { upsert: true, writeConcern: { w: 1, journal: false } },
  );
  return earlier?.by;
}

export async function release({ pushClaims }: Database, deviceId: string, keys: string[], by: Claimant): Promise<void> {
  await pushClaims.deleteMany({ _id: { $in: keys.map((key) => claimId(deviceId, key)) }, by });
}
