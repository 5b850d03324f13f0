import { formatMinutes, line, SHOT_STATUS_LABELS, type Shot } from '@shootday/core';
import { ImagePlus } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { StoredImage } from '../files/stored-image';
import styles from './storyboard.module.css';

const FILLING = { width: '100%', height: '100%', minHeight: 0, borderRadius: 0 };

export const ShotCard = memo(function ShotCard({ shot, movable }: { shot: Shot; movable: boolean }): ReactNode {
  const { id, image, label, description, size, movement, lens, mustGet, status, plannedMinutes } = shot;
  return (
    <button type="button" className={styles.card} data-shot={id} draggable={movable}>
      <span className={styles.frame}>
        {image ? <StoredImage file={image} label="" style={FILLING} /> : <ImagePlus size={22} />}
      </span>
      <span className={styles.caption}>
        <span className={styles.title}>
          <b>{label}</b>
          {mustGet && <small>Must get</small>}
          {status !== 'todo' && <small data-status={status}>{SHOT_STATUS_LABELS[status]}</small>}
        </span>
        <span>{description}</span>
        <small>{line(size, movement, lens, formatMinutes(plannedMinutes))}</small>
      </span>
    </button>
  );
});
