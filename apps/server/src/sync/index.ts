import type { Subject } from '../services';
import { liveRoute } from './live-route';
import { syncRoutes } from './routes';

export const sync: Subject = {
  routes(app, services) {
    syncRoutes(app, services);
    liveRoute(app, services);
  },
};
