/** The text of the scenes that are shot or owed around day 2, by number. */
export const SCRIPT = {
  2: `JUNE sets down a coffee pot before NORA has reached a stool.

JUNE
Eleven years, and you still walk like you owe the floor money.

NORA
(sitting)
Is he eating?

JUNE
Ask him. He orders for three.`,
  6: `NORA lifts a storm lantern. Dust hangs in the light. Under a tarpaulin is a logbook, swollen with damp.

NORA
(reading)
Wind backing south. Nora at the helm.`,
  10: `WALT stands at the foot of the stairs in his oilskin coat. A board creaks overhead. He puts one foot on the first step, and takes it off again.`,
  11: `NORA sits on the bed with the logbook. WALT stays in the doorway.

WALT
You needn't read it out.

NORA
You never read it at all.`,
};

export const ELEMENTS = [
  ['2', 'prop', 'coffee pot'],
  ['6', 'prop', 'storm lantern'],
  ['6', 'prop', 'logbook'],
  ['6', 'effect', 'Dust'],
  ['10', 'wardrobe', 'oilskin coat'],
  ['11', 'prop', 'logbook'],
] as const;
