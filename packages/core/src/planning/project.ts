import { z } from 'zod';
import { defineCollection } from '../records/collection';
import { Name, recordFields } from '../records/fields';

export const ProjectFields = z.object({ name: Name });

export const Project = ProjectFields.extend(recordFields);
export type Project = z.infer<typeof Project>;

export const projects = defineCollection({ scope: 'workspace', noun: 'project', schema: Project });
