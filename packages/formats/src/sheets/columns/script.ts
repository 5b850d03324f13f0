import { BlockFields } from '@shootday/core';
import { timeOfDay } from '../choice-cells';
import { text } from '../text-cells';
import { length } from '../time-cells';
import { columnsOf, NOTES, SCENE_DETAILS } from './shared';
import * as translations from './translations';

export const script = columnsOf(BlockFields.shape, translations.SCRIPT, {
  sceneNumber: ['Scene no.', text, 'scene #, sc, scene, #'],
  sceneLabel: ['Heading', text, 'scene heading, slugline, slug, set, title, location, scene'],
  ...SCENE_DETAILS,
  timeOfDay: ['D/N', timeOfDay, `${SCENE_DETAILS.timeOfDay?.[2]}, time`],
  plannedMinutes: ['Minutes', length, 'shoot time, shoot minutes, est shoot minutes, est time, estimated time'],
  notes: ['Synopsis', text, `description, summary, ${NOTES}`],
});
