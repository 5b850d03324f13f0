import { OvertimeSteps } from '../projects/project';
import { typed } from '../records/typed';

const NONE = 'None';
const STEP = /^(\d+(?:\.\d+)?) ?[x×]?(?: after (\d+(?:\.\d+)?) ?(?:h|hours)?)?$/i;

/** "1.5×, 2× after 12 hours". */
export function describeSteps(steps: OvertimeSteps): string {
  return (
    steps
      .map(({ factor, afterHours }) => `${factor}×${afterHours > 0 ? ` after ${afterHours} hours` : ''}`)
      .join(', ') || NONE
  );
}

function parseSteps(text: string): OvertimeSteps | undefined {
  if (/^none$/i.test(text)) return [];
  const parts = text.replace(/(\d),(\d)/g, '$1.$2').split(/[,;]/);
  const steps = parts.flatMap((part) => {
    const [, factor, afterHours = 0] = STEP.exec(part.trim().replace(/^then /i, '')) ?? [];
    return factor ? { afterHours: Number(afterHours), factor: Number(factor) } : [];
  });
  return steps.length === parts.length ? OvertimeSteps.safeParse(steps).data : undefined;
}

export const TypedSteps = typed(parseSteps, `in order, such as 1.5x, 2x after 12, or ${NONE}`);
