import { config } from 'zod';

// The content policy forbids the `eval` that zod tries as each schema is made, so an app imports this first.
config({ jitless: true });
