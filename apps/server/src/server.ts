import { randomUUID } from 'node:crypto';
import { HOUR } from '@shootday/core';
import * as allJobs from './all-jobs';
import { sweepUploads } from './files/in-use';
import { createApp, serveApi } from './http/app';
import { closeApp } from './http/close-app';
import { JobWorker } from './jobs/job-worker';
import { repeat } from './jobs/repeat';
import { watchForBounces } from './mail/bounces';
import { Printer } from './pdf/printer';
import { lookUpComingDays } from './places/look-up-day';
import { trimLogs } from './planning/trim-log';
import { watchAlerts } from './push/watch-alerts';
import type { App, ServerOptions, Services } from './services';
import { WorkspaceLogs } from './sync/workspace-logs';
import { listenForTexts, tellWorkspacesOfProvider } from './texts/start-up';

/** They look for what no action announces. Each runs again after the milliseconds that it returns. */
const WATCHES = [watchForBounces, lookUpComingDays, watchAlerts, listenForTexts];

async function tidyUp(services: Services): Promise<number> {
  await trimLogs(services.database, services.clock());
  await sweepUploads(services);
  return HOUR;
}

export interface Server {
  app: App;
  services: Services;
  jobs: JobWorker;
  /** Finishes the requests and jobs in hand, then stops. The database and the mailer are the caller's to close. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const app = createApp(options);
  const workspaceLogs = new WorkspaceLogs({
    ...options,
    log: app.log,
    writer: randomUUID(),
    onJobs: () => jobs.wake(),
  });
  const printer = options.printer ?? new Printer(options.builtDir);
  const services: Services = {
    ...options,
    workspaceLogs,
    printer,
    log: app.log,
    get jobs() {
      return jobs;
    },
  };
  const handlers = Object.values(allJobs).flatMap((handlersOf) => handlersOf(services));
  const jobs: JobWorker = new JobWorker(services, handlers);

  let watches: (() => Promise<void>)[] = [];

  async function close(): Promise<void> {
    await closeApp(app);
    await Promise.all(watches.map((stop) => stop()));
    await jobs.stop();
    await Promise.all([workspaceLogs.close(), !options.printer && printer.close()]);
  }

  try {
    await serveApi(app, services);
    await tellWorkspacesOfProvider(services);
    await app.listen({ host: options.host, port: options.port });
  } catch (error) {
    await close();
    throw error;
  }
  workspaceLogs.followOtherProcesses();
  jobs.start();
  const onFault = (err: unknown): void => app.log.warn({ err }, 'a watch failed');
  watches = WATCHES.map((watch) => repeat(() => watch(services), onFault));
  watches.push(repeat(() => tidyUp(services), onFault, HOUR));
  return { app, services, jobs, close };
}
