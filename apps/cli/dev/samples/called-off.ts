import { daysLater, minutesLater, step } from '@shootday/core';
import { answerMostMails } from './callsheet';
import crew from './commercial/crew.csv?raw';
import locations from './commercial/locations.csv?raw';
import { planFromFiles } from './plan';
import type { Script } from './script';
import { somewhereAt } from './somewhere';

const SCHEDULE = `Start,Minutes,Type,Title,Location
07:00,30,Crew call,Crew call,Park
07:30,240,Scene,Over the treetops,Park`;

/** A small unit's day later in the week, called off two hours ago. */
export function addCalledOffDay(script: Script): void {
  const today = somewhereAt('11:40', script.now);
  const where = { ...today, date: daysLater(today.date, 2), shiftMinutes: 0 };
  const aerials = planFromFiles(script, where, { title: 'Park aerials', type: 'production', wrap: '12:00' }, [
    ['locations', locations.replace(/^House,.*\n/m, '')],
    ['schedule', SCHEDULE],
    ['crew', crew.split('\n').slice(0, 13).join('\n')],
  ]);
  const at = minutesLater(script.now, -120);
  const reason = 'Gusts of 35 mph are forecast, so the drone cannot fly. A new date will follow.';
  script.play(script.member('producer'), step('callsheet.callOff', { reason }, aerials.id), at);
  answerMostMails(aerials, at);
}
