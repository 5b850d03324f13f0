import type { Subject } from '../services';
import { mailPendingChange } from './mail-job';
import { mailOverage } from './overage-mail-job';
import { overageRoutes } from './overage-routes';
import { budgetRoutes } from './routes';

export const budget: Subject = {
  routes(app, services) {
    budgetRoutes(app, services);
    overageRoutes(app, services);
  },
  jobs: (services) => [mailPendingChange(services), mailOverage(services)],
};
