import {
  type BoardStrip,
  castNumbersOf,
  formatMinutes,
  formatPages,
  hasWorkLeft,
  STRIP_COLOURS,
  stripColour,
} from '@shootday/core';
import { Check, Pin } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { useOpenProject } from '../projects/project-context';
import styles from './stripboard.module.css';

type StripProps = Omit<BoardStrip, 'key'> &
  Record<'id' | 'cast' | 'location', string> &
  Record<'selected' | 'active', boolean>;

const Strip = memo(function Strip({ id, scene, cast, location, selected, active, ...part }: StripProps): ReactNode {
  return (
    <div
      role="option"
      aria-selected={selected}
      tabIndex={active ? 0 : -1}
      data-strip={id}
      draggable={hasWorkLeft(part)}
      className={styles.strip}
      style={{ background: STRIP_COLOURS[stripColour(scene)] }}
      title={scene.synopsis}
    >
      <b>
        {scene.number}
        {part.isPart && ' pt'} {scene.pinned && <Pin size={12} role="img" aria-label="Pinned" />}
        {part.progress === 'shot' && <Check size={13} role="img" aria-label="Shot" />}
      </b>
      <span>
        {scene.setting} {scene.timeOfDay}
      </span>
      <span>
        <b>{scene.title}</b> {scene.synopsis}
      </span>
      <span className={styles.location}>{location}</span>
      <span>{cast}</span>
      <span>{part.pageEighths > 0 && formatPages(part.pageEighths)}</span>
      <span>{formatMinutes(part.minutes)}</span>
    </div>
  );
});

interface StripsProps {
  label: string;
  strips: readonly BoardStrip[];
  selection: { keys: ReadonlySet<string>; active: string | undefined };
}

export function Strips({ label, strips, selection }: StripsProps): ReactNode {
  const project = useOpenProject();
  if (strips.length === 0) return <p className={styles.group}>No scenes</p>;
  return (
    <div role="listbox" aria-multiselectable aria-label={label}>
      {strips.map(({ key, ...strip }) => (
        <Strip
          key={key}
          {...strip}
          id={key}
          cast={castNumbersOf(project, [strip]).join(', ')}
          location={project.projectLocations.get(strip.scene.locationId)?.name ?? ''}
          selected={selection.keys.has(key)}
          active={selection.active === key}
        />
      ))}
    </div>
  );
}
