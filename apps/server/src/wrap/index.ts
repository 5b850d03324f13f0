import type { Subject } from '../services';
import { mailWrapReport, printWrapReport } from './jobs';
import { wrapRoutes } from './routes';

export const wrap: Subject = {
  routes: wrapRoutes,
  jobs: (services) => [printWrapReport(services), mailWrapReport(services)],
};
