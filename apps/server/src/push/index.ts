import type { Subject } from '../services';
import { readExpoReceipt } from './expo-push';
import { pushJobs } from './push-jobs';
import { pushRoutes } from './routes';
import { pushDueAlerts } from './watch-alerts';

export const push: Subject = {
  routes: pushRoutes,
  jobs: (services) => [...pushJobs(services), readExpoReceipt(services)],
  watch: pushDueAlerts,
};
