import {
  type BoardStrip,
  castNumbersOf,
  formatMinutes,
  formatPages,
  hasWorkLeft,
  type Project,
  STRIP_COLOURS,
  stripColour,
} from '@shootday/core';
import { dequal } from 'dequal/lite';
import { Check, Pin } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import styles from './stripboard.module.css';

type StripProps = Omit<BoardStrip, 'key'> &
  Pick<Project, 'characters'> &
  Record<'id' | 'location', string> &
  Record<'selected' | 'active', boolean>;

function Strip({ id, scene, characters, location, selected, active, ...part }: StripProps): ReactNode {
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
      <span>{castNumbersOf({ characters }, [{ scene }]).join(', ')}</span>
      <span>{part.pageEighths > 0 && formatPages(part.pageEighths)}</span>
      <span>{formatMinutes(part.minutes)}</span>
    </div>
  );
}

interface StripsProps extends Pick<Project, 'characters' | 'projectLocations'> {
  label: string;
  strips: readonly BoardStrip[];
  selection: { keys: ReadonlySet<string>; active: string | undefined };
}

/** The board is worked out afresh for each change, and most days come out as they were. */
function lookAlike(one: StripsProps, other: StripsProps): boolean {
  const shown = ({ label, strips, selection }: StripsProps): unknown => [
    label,
    strips.map((strip) => [strip, selection.keys.has(strip.key), selection.active === strip.key]),
  ];
  return (
    one.characters === other.characters &&
    one.projectLocations === other.projectLocations &&
    dequal(shown(one), shown(other))
  );
}

export const Strips = memo(function Strips({
  label,
  strips,
  selection,
  characters,
  projectLocations,
}: StripsProps): ReactNode {
  if (strips.length === 0) return <p className={styles.group}>No scenes</p>;
  return (
    <div role="listbox" aria-multiselectable aria-label={label}>
      {strips.map(({ key, ...strip }) => (
        <Strip
          key={key}
          {...strip}
          id={key}
          characters={characters}
          location={projectLocations.get(strip.scene.locationId)?.name ?? ''}
          selected={selection.keys.has(key)}
          active={selection.active === key}
        />
      ))}
    </div>
  );
}, lookAlike);
