import { Refusal } from '@shootday/core';
import contentDisposition from 'content-disposition';
import { TokenParams } from '../http/params';
import type { Subject } from '../services';
import { openReadUrl } from './signed-urls';

export const files: Subject = {
  routes(app, services) {
    app.get(
      '/files/:token',
      {
        config: { access: 'link' },
        schema: { summary: 'Reads the file that a signed URL names', params: TokenParams },
      },
      async ({ params }, reply) => {
        const { key, contentType, fileName } = await openReadUrl(services, params.token);
        const bytes = await services.storage.read(key);
        if (!bytes) throw new Refusal('not_found', 'That file is not there.');
        return reply
          .type(contentType)
          .header('content-disposition', contentDisposition(fileName, { type: 'inline' }))
          .send(bytes);
      },
    );
  },
};
