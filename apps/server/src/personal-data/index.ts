import type { Subject } from '../services';
import { personalDataRoutes } from './routes';

export const personalData: Subject = { routes: personalDataRoutes };
