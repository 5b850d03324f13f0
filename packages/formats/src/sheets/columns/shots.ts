import { Name, ShotFields } from '@shootday/core';
import { priorityFlag } from '../flag-cells';
import { onePerson, text } from '../text-cells';
import { clock, length } from '../time-cells';
import { ANY_LENGTH, ANY_NOTES, columnsOf, importOnly, LENGTH, NOTES } from './shared';
import * as translations from './translations';

export const shots = columnsOf(ShotFields.shape, translations.SHOTS, {
  episode: ['Episode', text, 'ep', { importOnly }],
  sequence: ['Sequence', text, 'seq, sq', { importOnly }],
  sceneLabel: [
    'Scene',
    text,
    'sc, scene name, scene title, scene id, block, segment, section, moment, category',
    { rule: Name },
  ],
  label: [
    'Shot',
    text,
    'shot id, shot name, shot code, shot title, shot needed, shots needed, scene/shot, sh, slate, name, title, code, photo, #, id, setup, group, grouping, combination, picture, pose, board, panel, frame, sku',
  ],
  description: [
    'Description',
    text,
    'shot description, desc, action, subject action, visual, visuals, video, content, brief, subject, what, what we see, product',
    { keywords: ['description', 'descriptions', 'action'] },
  ],
  plannedMinutes: [
    'Minutes',
    length,
    `total time, shoot time, time to shoot, est shoot, time estimate, ${LENGTH}, hours, time, shoot`,
    { like: ANY_LENGTH },
  ],
  setupMinutes: [
    'Set-up time',
    length,
    'setup min, setup mins, setup minutes, prep time, prep, lighting time',
    { importOnly },
  ],
  start: ['Start', clock, 'start time, from', { importOnly }],
  end: ['End', clock, 'end time, finish, to', { importOnly }],
  mustGet: [
    'Must get',
    priorityFlag,
    'must have, must, essential, required, priority, key shot',
    { keywords: ['must', 'priority', 'important', 'importance'] },
  ],
  shortestMinutes: ['Shortest', length, 'minimum, minimum minutes, at least'],
  size: [
    'Size',
    text,
    'shot size, framing, shot type, type of shot, frame size, frame, type',
    { keywords: ['size', 'framing'] },
  ],
  movement: ['Movement', text, 'camera movement, camera move, move, motion, camera motion, camera'],
  lens: ['Lens', text, 'focal length, focal, glass', { keywords: ['lens'] }],
  shooter: [
    'Shooter',
    onePerson,
    'photographer, videographer, operator, camera operator, assigned to, assignee, owner',
    { keywords: ['assign', 'assigned', 'assignee', 'assignees', 'assignment', 'assignments', 'assignations'] },
  ],
  people: [
    'People',
    text,
    'who, cast, talent, characters, actors, subjects, names',
    { like: /^who\b|people|names of|family members/ },
  ],
  lastChance: ['Last chance', clock, 'deadline, before'],
  notes: ['Notes', text, NOTES, { like: ANY_NOTES }],
});
