import { BlockFields, Name } from '@shootday/core';
import { blockType } from '../choice-cells';
import { flag } from '../flag-cells';
import { text } from '../text-cells';
import { clock, length } from '../time-cells';
import { ANY_LENGTH, ANY_NOTES, columnsOf, importOnly, LENGTH, NOTES, SCENE_DETAILS } from './shared';
import * as translations from './translations';

export const schedule = columnsOf(BlockFields.shape, translations.SCHEDULE, {
  date: ['Date', text, 'shoot date, shoot day, day, start date', { importOnly }],
  plannedStart: [
    'Start',
    clock,
    'start time, time start, starts, starts at, time, timing, timings, time slot, slot, clock, from, begin, begins, call time, call, when, time in, in, on',
    { keywords: ['start', 'starts', 'starting', 'startzeit', 'begin', 'begins', 'beginning', 'beginn'] },
  ],
  end: [
    'End',
    clock,
    'end time, time end, ends, ends at, finish, finish time, finish by, until, to, stop, time out, out, off',
    { importOnly, keywords: ['end', 'ends', 'finish', 'finishes'] },
  ],
  plannedMinutes: [
    'Minutes',
    length,
    `${LENGTH}, run time, running time, trt, rt, shoot time, shoot minutes, est shoot minutes, est time, estimated time, total time, hours, total, est, estimate`,
    { like: ANY_LENGTH },
  ],
  sceneLabel: [
    'Title',
    text,
    'activity, scene name, scene title, scene heading, slugline, slug, heading, event, event name, session, session title, segment, task, item, agenda item, cue name, name, label, block, what, what’s happening, what happens, programme, set and description, set, scene setting, subject, topic, element, moment, sequence, story beat, beat, scene, description, action, content, interviewee, guest, function, artist, act, schedule, agenda, plan',
    { like: /title|activity|description|program|happen|^set-?up$|^what\b/ },
  ],
  type: ['Type', blockType, 'block type, kind, category'],
  location: [
    'Location',
    text,
    'shoot location, place, venue, where, loc, room, hall, stage, space, area',
    { rule: Name, like: /location$|^where\b/ },
  ],
  sceneNumber: ['Scene no.', text, 'scene #, sc, scene, scenes, cue, #'],
  ...SCENE_DETAILS,
  fixed: ['Fixed', flag, 'fixed time, hard start'],
  mustEndBy: ['Must end by', clock, 'end by, hard out, deadline'],
  endsBySunset: ['By sunset', flag, 'needs daylight'],
  shortestMinutes: ['Shortest', length, 'minimum, minimum minutes, at least'],
  notes: ['Notes', text, `${NOTES}, description, desc, synopsis`, { like: ANY_NOTES }],
});
