import { randomUUID } from 'node:crypto';
import { step } from '@shootday/core';
import { daySheet, openFile, type PlanSheet, readInto, sceneSheet, stepsToImport } from '@shootday/formats';
import { keepDrawing, type Storage } from '@shootday/server';
import type { SampleShoots, Script } from './script';
import { STORYBOARD } from './storyboard';

const BREAKDOWN = `Title,Scene no.,I/E,D/N,Pages,Cast
Kitchen,2,INT,DAY,1 1/8,Mother; Father; Child
Basement,4,INT,DAY,6/8,Mother; Father
Swings,6,EXT,DAY,2/8,Child
Picnic,7,EXT,DAY,5/8,Mother; Father
Golden hour,9,EXT,DUSK,2/8,Mother; Father`;

const CAMERA_NOTES = `Shot,Size,Movement,Lens
2A,WS,Static,24 mm
2B,CU,Slider,100 mm
2C,MCU,Static,50 mm
4A,MS,Handheld,24 mm
4B,MS,Push in,35 mm
4C,ECU,Static,100 mm
6A,MS,Tracking,35 mm
7A,WS,Jib down,24 mm
7B,CU,Slider,85 mm
9A,EWS,Tilt up,135 mm`;

const PICKUPS = `INT. HALLWAY - DAY #3#

= Boots and coats, in a hurry.

FATHER
Has anyone seen the string?

EXT. HILLTOP - DUSK #8#

= The kite comes down.
`;

export async function load(script: Script, scope: string, name: string, sheet: PlanSheet, text: string): Promise<void> {
  const [table = { rows: [] }] = await openFile(new TextEncoder().encode(text), sheet.kind);
  const reading = readInto(sheet, table);
  const actions = stepsToImport(sheet, reading, { newId: randomUUID });
  script.play(script.member('producer'), step('batch', { summary: `Import ${name}`, actions }, scope));
}

export async function addPlanning({ dayOne, dayTwo, wedding }: SampleShoots, storage: Storage): Promise<void> {
  const { workspace } = dayOne.script;
  const projectId = randomUUID();
  dayOne.act('project.add', { id: projectId, name: dayOne.day.shoot.title });
  for (const shoot of [dayOne, dayTwo]) shoot.act('shoot.setProject', { projectId });
  const set = {
    client: 'Kite Foods',
    agency: 'Northlight',
    number: '2614',
    purchaseOrder: '88104',
    feePercent: 20,
    contingencyPercent: 5,
  };
  dayOne.act('project.editDetails', { id: projectId, set }, { by: dayOne.script.member('producer') });

  await load(dayOne.script, dayOne.id, 'the breakdown', daySheet('schedule', dayOne.day), BREAKDOWN);
  await load(dayOne.script, dayOne.id, 'the camera notes', daySheet('shots', dayOne.day), CAMERA_NOTES);
  await load(dayOne.script, dayOne.id, 'the pickups', sceneSheet(dayOne.script.projectSource(projectId)), PICKUPS);
  for (const { label, svg } of STORYBOARD) {
    const image = await keepDrawing({ storage }, workspace.settings.id, svg);
    dayOne.act('shot.edit', { ...dayOne.shot(label), set: { image } });
  }

  for (const shoot of [dayOne, wedding]) {
    const entries = [...shoot.day.bookings.all().filter(({ email }) => email), ...shoot.day.locations.all()];
    shoot.act('addressBook.remember', { ids: entries.map(({ id }) => id) });
  }
}
