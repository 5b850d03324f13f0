import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import contentDisposition from 'content-disposition';
import Fastify from 'fastify';
import getPort from 'get-port';
import { type ParsedMail, simpleParser } from 'mailparser';
import { type Listed, listed, listPage, mailPage } from './pages';
import { type SmtpSink, startSmtpSink } from './smtp-sink';

const MAILS_KEPT = 1000;
const PAGE = 'text/html; charset=utf-8';

interface InboxOptions {
  directory: string;
  secret: string;
  preferredPort: number;
}

/** Where mail goes without SMTP_URL. It shows sign-in codes, so it has its own loopback port and a secret address. */
export async function startLocalInbox({
  directory,
  secret,
  preferredPort,
}: InboxOptions): Promise<SmtpSink & { url: string }> {
  const newestFirst = async (): Promise<string[]> => (await readdir(directory)).sort().reverse();
  const open = async (id: string): Promise<ParsedMail> => simpleParser(await readFile(join(directory, id)));
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await Promise.all((await newestFirst()).slice(MAILS_KEPT).map((id) => rm(join(directory, id))));
  const sink = await startSmtpSink((raw) => writeFile(join(directory, `${Date.now()}-${randomUUID()}`), raw));

  const base = `/${secret.slice(0, 24)}`;
  const mailPath = `${base}/:id(^[\\w-]+$)`;
  const seen = new Map<string, Listed>();
  const web = Fastify({ forceCloseConnections: true });
  web.addHook('onRequest', async (_, reply) => void reply.header('referrer-policy', 'no-referrer'));
  web.get(`${base}/`, async (_, reply) => {
    const ids = (await newestFirst()).slice(0, MAILS_KEPT);
    for (const id of ids) if (!seen.get(id)?.subject) seen.set(id, listed(id, await open(id)));
    return reply
      .type(PAGE)
      .header('refresh', '5')
      .send(listPage(ids.flatMap((id) => seen.get(id) ?? [])));
  });
  web.get<{ Params: { id: string } }>(`${mailPath}/`, async ({ params }, reply) =>
    reply.type(PAGE).send(mailPage(params.id, await open(params.id))),
  );
  web.get<{ Params: { id: string; index: string } }>(`${mailPath}/:index`, async ({ params }, reply) => {
    const file = (await open(params.id)).attachments[Number(params.index)];
    if (!file) return reply.callNotFound();
    return reply
      .type(file.contentType)
      .header('content-disposition', contentDisposition(file.filename, { type: 'inline' }))
      .send(file.content);
  });
  const port = await getPort({ host: '127.0.0.1', port: preferredPort });
  await web.listen({ host: '127.0.0.1', port });

  return {
    smtpUrl: sink.smtpUrl,
    url: `http://localhost:${port}${base}/`,
    close: async () => void (await Promise.all([web.close(), sink.close()])),
  };
}
