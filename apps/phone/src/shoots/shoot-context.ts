import { useLive, useMayIn, useProject } from '@shootday/client/react';
import { type ActionType, type ArgsOf, clockIn, type Day, type Moment, type Project } from '@shootday/core';
import { createContext, use, useRef } from 'react';
import { TWELVE_HOUR } from '../platform/device';

export const ShootContext = createContext('');

export function useShootId(): string {
  return use(ShootContext);
}

/** Reads from the open shoot, and renders again when that value changes. `read` must not make a new object. */
export function useFromDay<T>(read: (day: Day) => T): T {
  const shootId = useShootId();
  // A shoot that is removed leaves its last state on screen for the moment before its screens close.
  const last = useRef<Day>(undefined);
  return useLive((client) => {
    last.current = client.day(shootId) ?? last.current;
    if (!last.current) throw new Error('useFromDay is for the screens of a shoot.');
    return read(last.current);
  });
}

export function useDay(): Day {
  return useFromDay((day) => day);
}

/** Shows set time, in the device's 12- or 24-hour format. */
export function useClock(): (moment: Moment) => string {
  'use memo';
  const timeZone = useFromDay(({ shoot }) => shoot.timeZone);
  return (moment) => deviceClock(moment, timeZone);
}

export function deviceClock(moment: Moment, timeZone: string): string {
  return clockIn(moment, timeZone, TWELVE_HOUR);
}

export function useMay<Type extends ActionType>(type: Type, args?: ArgsOf<Type>): boolean {
  return useMayIn(useShootId(), type, args);
}

/** The open shoot's project, once it has been fetched. A shooter never has it. */
export function useDaysProject(): Project | undefined {
  return useProject(useFromDay(({ shoot }) => shoot.projectId));
}
