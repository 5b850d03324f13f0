import type { Subject } from '../services';
import { historyRoute } from './history-route';
import { paperRoutes } from './paper-routes';

export const planning: Subject = {
  routes(app, services) {
    historyRoute(app, services);
    paperRoutes(app, services);
  },
};
