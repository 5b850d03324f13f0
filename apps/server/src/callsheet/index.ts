import type { Subject } from '../services';
import { guestRoutes } from './guest-routes';
import { mailCall, mailTest, printRevision } from './jobs';
import { staffRoutes } from './staff-routes';
import { textCall } from './text-job';

export const callsheet: Subject = {
  routes(app, services) {
    staffRoutes(app, services);
    guestRoutes(app, services);
  },
  jobs: (services) => [mailCall(services), textCall(services), mailTest(services), printRevision(services)],
};
