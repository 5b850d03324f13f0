import { createHmac } from 'node:crypto';

/** The installation's one secret. Each purpose has its own key, so nothing signed for one passes for another. */
export class Keys {
  constructor(private readonly secret: string) {}

  for(purpose: string): Buffer {
    return createHmac('sha256', this.secret).update(purpose).digest();
  }

  hash(purpose: string, data: string | Uint8Array): Buffer {
    return createHmac('sha256', this.for(purpose)).update(data).digest();
  }
}
