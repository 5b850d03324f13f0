import type { Subject } from '../services';
import { invitationJobs, invitationRoute } from './invitation';
import { presenceRoute } from './presence';
import { signInRoutes } from './sign-in-routes';
import { workspaceRoute } from './workspace-route';

export const members: Subject = {
  routes(app, services) {
    signInRoutes(app, services);
    workspaceRoute(app, services);
    invitationRoute(app, services);
    presenceRoute(app, services);
  },
  jobs: invitationJobs,
};
