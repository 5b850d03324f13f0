import type { Subject } from '../services';
import { guestRoutes } from './guest-routes';
import { mailReleaseCopy, mailReleaseLink } from './mail-jobs';
import { releaseRoutes } from './routes';
import { sealRelease } from './seal-job';
import { textReleaseLink } from './text-job';

export const releases: Subject = {
  routes(app, services) {
    guestRoutes(app, services);
    releaseRoutes(app, services);
  },
  jobs: (services) => [
    sealRelease(services),
    mailReleaseCopy(services),
    mailReleaseLink(services),
    textReleaseLink(services),
  ],
};
