import { type PointerEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import type { InkPadProps } from './ink-pad-props';

// The bitmap never changes size, so turning the phone loses no ink.
const SIZE = { width: 800, height: 400 };
const PEN = { lineWidth: 6, lineCap: 'round', lineJoin: 'round' };

type Point = [x: number, y: number];

export function InkPad({ label, startsWith, onChange }: InkPadProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const last = useRef<{ sample: Point; end: Point }>(undefined);
  const [earlier] = useState(startsWith);

  useEffect(() => {
    if (!earlier) return;
    const image = new Image();
    image.onload = () => canvas.current?.getContext('2d')?.drawImage(image, 0, 0);
    image.src = earlier;
  }, [earlier]);

  function drawTo({ currentTarget, clientX, clientY }: PointerEvent<HTMLCanvasElement>): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const point: Point = [((clientX - left) * SIZE.width) / width, ((clientY - top) * SIZE.height) / height];
    const pen = Object.assign(currentTarget.getContext('2d') as CanvasRenderingContext2D, PEN);
    // Curves between the midpoints of the samples, so that a quick hand leaves no corners.
    const { sample = point, end = point } = last.current ?? {};
    const middle: Point = [(sample[0] + point[0]) / 2, (sample[1] + point[1]) / 2];
    pen.beginPath();
    pen.moveTo(...end);
    // A line of no length is not drawn, and the dot on an i is one.
    pen.quadraticCurveTo(...sample, middle[0] + 0.01, middle[1]);
    pen.stroke();
    last.current = { sample: point, end: middle };
  }

  return (
    <canvas
      ref={canvas}
      {...SIZE}
      role="img"
      aria-label={label}
      style={{ position: 'absolute', width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={(event) => {
        if (!event.isPrimary) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        drawTo(event);
      }}
      onPointerMove={(event) => event.isPrimary && last.current && drawTo(event)}
      onPointerUp={(event) => event.isPrimary && last.current && drawTo(event)}
      onLostPointerCapture={({ currentTarget, isPrimary }) => {
        if (!isPrimary) return;
        last.current = undefined;
        onChange(currentTarget.toDataURL());
      }}
    />
  );
}
