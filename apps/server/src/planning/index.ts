import type { Subject } from '../services';
import { historyRoute } from './history-route';

export const planning: Subject = {
  routes(app, services) {
    historyRoute(app, services);
  },
};
