import type { Day, Office } from '@shootday/core';
import type { Content } from '../layout';

export function coverageSection(_office: Office, _day: Day): Content {
  return null;
}
