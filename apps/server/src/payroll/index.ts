import type { Subject } from '../services';
import { guestRoutes } from './guest-routes';
import { timeCardJobs } from './jobs';
import { staffRoutes } from './staff-routes';

export const payroll: Subject = {
  routes(app, services) {
    staffRoutes(app, services);
    guestRoutes(app, services);
  },
  jobs: timeCardJobs,
};
