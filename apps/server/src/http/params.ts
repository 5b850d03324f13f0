import { Id, textUpTo } from '@shootday/core';
import { z } from 'zod';

export const IdParams = z.object({ id: Id });
export const TokenParams = z.object({ token: textUpTo(2000) });
