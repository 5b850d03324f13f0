import { randomUUID } from 'node:crypto';
import type { Job } from '@shootday/core';
import type { JobDocument } from '../database/database';

export type NewJob = Job & { _id?: string };

export function jobDocument(workspaceId: string, job: NewJob, dueAt: Date, position = 0): JobDocument {
  return { ...job, _id: job._id ?? randomUUID(), workspaceId, dueAt, position, attempts: 0 };
}
