import { standsOut } from '../sift-rows';
import type { Habits } from '../worksheet';

const SCENE_PARTS = ['episode', 'sequence', 'sceneLabel'];
const LONGEST_LABEL = 60;

export const shots: Habits = {
  names: ['label', 'description'],
  isSection(text, field, sheet) {
    if (field !== 'label' && field !== 'description') return true;
    const isCode = (label: string): boolean => label.length < 12 && /\d/.test(label);
    const amongCodes =
      sheet.lines.slice(0, 20).filter((line) => isCode(sheet.text(line, field))).length * 2 >=
      Math.min(20, sheet.lines.length);
    return (
      /^(scene|sc\.?|int\.|ext\.)\s/i.test(text) || (!isCode(text) && (amongCodes || standsOut(text, field, sheet)))
    );
  },
  finish(sheet) {
    const above: Record<string, unknown> = {};
    const counts = new Map<unknown, number>();
    for (const [index, line] of sheet.lines.entries()) {
      const { values, section } = line;
      // A scene is often written once, in a cell merged down over its shots.
      if (section !== sheet.lines[index - 1]?.section) above.sceneLabel = section;
      for (const part of SCENE_PARTS) above[part] = values[part] ?? above[part];
      values.sceneLabel = SCENE_PARTS.flatMap((part) => above[part] ?? []).join(' ') || undefined;
    }
    sheet.leaveOut((line) => !sheet.text(line, 'label') && !sheet.text(line, 'description') && 'it names no shot');

    for (const line of sheet.lines) {
      const { values } = line;
      const place = (counts.get(values.sceneLabel) ?? 0) + 1;
      counts.set(values.sceneLabel, place);
      if (sheet.text(line, 'label') || !values.description) continue;
      const description = String(values.description);
      const label = description.length <= LONGEST_LABEL ? description : String(place);
      if (sheet.has('label'))
        sheet.ask(line, 'label', 'The shot has no number or name.', [
          sheet.retyping(line, 'label', label, `Call it “${label}”`),
        ]);
      else Object.assign(values, { label, description: label === description ? undefined : description });
    }
  },
};
