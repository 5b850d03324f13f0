import { useLocalStorage } from '@mantine/hooks';
import { useClient, useProject, useShoots } from '@shootday/client/react';
import { type Day, messageOf, shootsOfProject, step } from '@shootday/core';
import {
  type Corrections,
  corrected,
  type FilePlan,
  findParts,
  headingsKey,
  type ImportChoices,
  type KnownMappings,
  markedPart,
  type Part,
  type PlanSheet,
  planFile,
  type Region,
  type Table,
} from '@shootday/formats';
import { useMemo, useState } from 'react';
import { useDays } from '../planning/use-days';
import type { LiveSheet } from '../planning/use-sheet';
import { useMay } from '../sync/use-act';

const MAX_KNOWN_MAPPINGS = 100;
const ON_A_CALLSHEET: Part['kind'][] = ['schedule', 'crew', 'locations'];

interface Import {
  parts: Part[];
  choices: ImportChoices;
  plan?: FilePlan;
  /** Why there is no plan. */
  refusal?: string;
  isInProject: boolean;
  choose(more: ImportChoices): void;
  correct(part: number, more: Corrections): void;
  mark(part: number, region: Region): void;
  chooseSheet(sheet: number, reviewed?: string[]): void;
  save(summary: string): Promise<void>;
}

function isEmpty({ blocks, bookings, locations }: Day): boolean {
  return blocks.where('type', 'scene').length + bookings.size + locations.size === 0;
}

/** Ticks each other table that its own grid's import would take. The rest, such as tomorrow's schedule, are left out for review. */
function withOthersTaken(tables: Table[], parts: Part[]): Part[] {
  return parts.map((part) => {
    if (part.taken !== false || !ON_A_CALLSHEET.includes(part.kind)) return part;
    const { kind, sheet, region } = part;
    const own = findParts(tables, kind, sheet).find(
      (each) =>
        each.kind === kind &&
        each.taken &&
        each.region.top <= region.bottom &&
        each.region.bottom >= region.top &&
        each.region.left === region.left,
    );
    return { ...part, taken: Boolean(own), isGuessed: !own || own.isGuessed };
  });
}

function withRegions(tables: Table[], parts: Part[], regions: ImportChoices['regions'] = {}): Part[] {
  return parts.map((part, at) => (regions[at] ? markedPart(tables, part.kind, part.sheet, regions[at]) : part));
}

/** A file on its way into a sheet, with all that a person has decided about it, also before it was opened again. */
export function useImport(tables: Table[], { sheet, change }: LiveSheet, decided: ImportChoices = {}): Import {
  const client = useClient();
  const mayBudget = useMay('budgetCategory.add');
  function partsOf(index?: number): Part[] {
    const found = findParts(tables, sheet.kind, index).filter(
      ({ kind }) => kind === sheet.kind || (sheet.day && (kind !== 'budget' || mayBudget)),
    );
    const fillsTheDay = sheet.day && isEmpty(sheet.day) && ON_A_CALLSHEET.includes(sheet.kind);
    return fillsTheDay ? withOthersTaken(tables, found) : found;
  }
  const [parts, setParts] = useState(() => withRegions(tables, partsOf(decided.sheet), decided.regions));
  const [choices, setChoices] = useState(decided);
  const [knownMappings, setKnownMappings] = useLocalStorage<KnownMappings>({
    key: 'shootday.import-mappings',
    defaultValue: {},
    getInitialValueInEffect: false,
  });
  const { id: shootId, projectId } = sheet.day?.shoot ?? {};
  const project = useProject(projectId);
  const shoots = useShoots();
  const days = useDays(choices.allDays && projectId ? shootsOfProject(shoots, projectId) : []);

  const planFor = (into: PlanSheet, actionId: string): FilePlan =>
    planFile(
      tables,
      parts,
      { ...choices, knownMappings },
      {
        sheet: into,
        workspace: client.workspace(),
        project: client.project(projectId),
        newId: () => client.newId(),
        daysAfter: (actions) => client.daysAfter(step('batch', { actions }, shootId), actionId),
      },
    );

  // biome-ignore lint/correctness/useExhaustiveDependencies: the plan reads the project and its days through the client
  const planned = useMemo(() => {
    try {
      return { plan: planFor(sheet, client.newId()) };
    } catch (error) {
      return { refusal: messageOf(error) };
    }
  }, [parts, choices, sheet, project, days]);

  const correcting = (part: number, next: (earlier: Corrections) => Corrections): void =>
    setChoices((now) => ({ ...now, corrections: { ...now.corrections, [part]: next(now.corrections?.[part] ?? {}) } }));

  return {
    ...planned,
    parts,
    choices,
    isInProject: Boolean(project),
    choose: (more) => setChoices((now) => ({ ...now, ...more })),
    correct: (part, more) => correcting(part, (earlier) => corrected(earlier, more)),
    mark(index, region) {
      setParts(withRegions(tables, parts, { [index]: region }));
      setChoices((now) => ({ ...now, regions: { ...now.regions, [index]: region } }));
      correcting(index, () => ({}));
    },
    chooseSheet(index, reviewed) {
      setParts(partsOf(index));
      setChoices({ charset: choices.charset, reviewed, sheet: index });
    },
    async save(summary) {
      const actionId = client.newId();
      await change(summary, (now) => planFor(now, actionId).steps(), actionId);
      const learnt = [...(planned.plan?.readings ?? [])].flatMap(([part, { kind, headings, mapping }]) =>
        choices.corrections?.[part]?.mapping && headings.length > 0 ? [[headingsKey(kind, headings), mapping]] : [],
      );
      if (learnt.length > 0)
        setKnownMappings(Object.fromEntries([...Object.entries(knownMappings), ...learnt].slice(-MAX_KNOWN_MAPPINGS)));
    },
  };
}
