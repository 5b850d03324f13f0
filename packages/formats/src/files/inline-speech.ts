import { groupBy } from '@shootday/core';
import { hasLetter, oneOf, startsInLowerCase, wordsOf } from '../sheets/words';
import type { ScriptElement } from './script-element';

interface Speech {
  name: string;
  /** The name with what follows it in brackets. */
  cue: string;
  words: string;
}

const MAX_NAME_WORDS = 3;
const isDirection = oneOf(
  'to, in, on, out, up, cut, fade, super, superimpose, title, titles, card, subtitle, caption, chyron, text, graphic, gfx, insert, intercut, montage, flashback, pov, cu, shot, shots, angle, camera, sfx, vfx, fx, sound, music, note, notes, props, location, time, cast, characters, action, scene, later, reads',
);

/** "MO (quietly): Come on." A caption or a transition has the same form, and is no speech. */
export function speechIn(line: string): Speech | undefined {
  const colon = line.indexOf(':');
  const cue = line.slice(0, Math.max(0, colon)).trim();
  const [name = ''] = cue.split(' (');
  const parts = name.split(' ');
  const isName = hasLetter(name) && parts.length <= MAX_NAME_WORDS && !parts.some(startsInLowerCase);
  if (!isName || line[colon + 1]?.trim() || wordsOf(name).some(isDirection)) return undefined;
  return { name, cue, words: line.slice(colon + 1).trim() };
}

/** Parts each "NAME: line" into a cue and its dialogue, in a script that gives most of its speech so. */
export function withInlineSpeech(elements: readonly ScriptElement[]): readonly ScriptElement[] {
  const maySpeak = ({ type }: ScriptElement): boolean => type !== 'heading' && type !== 'synopsis';
  const lines = elements.filter(maySpeak).flatMap(({ text }) => text.split('\n'));
  const speeches = lines.flatMap((line) => speechIn(line) ?? []);
  const isInCapitals = ({ name }: Speech): boolean => name === name.toUpperCase();
  // "Outside: rain" is action, unless the script writes its speakers so, and one of them speaks again.
  const others = speeches.filter((speech) => !isInCapitals(speech));
  const takesAnyCase = others.length * 2 > speeches.length && groupBy(others, ({ name }) => name).size < others.length;
  const names = speeches.filter((speech) => takesAnyCase || isInCapitals(speech)).map(({ name }) => name);
  const cues = elements.filter(({ type, text }) => type === 'character' && !text.includes(':'));
  if (names.length <= cues.length) return elements;

  const speakers = new Set(names);
  return elements.flatMap((element) => {
    if (!maySpeak(element)) return element;
    let last: ScriptElement = { ...element, text: '' };
    const parted = [last];
    for (const line of element.text.split('\n')) {
      const speech = speechIn(line);
      if (speech && speakers.has(speech.name)) {
        last = { type: 'dialogue', text: speech.words };
        parted.push({ type: 'character', text: speech.cue, isGuessed: true }, last);
      } else last.text += last.text ? `\n${line}` : line;
    }
    return parted;
  });
}

/** In a script with few cues in capitals, names that recur on lines of their own show that such lines are its cues. */
export function withQuietCues(elements: readonly ScriptElement[]): readonly ScriptElement[] {
  function nameIn({ type, text }: ScriptElement): string {
    const [name = ''] = (text.split('\n')[0] ?? '').split(' (');
    const words = name.split(' ');
    const isName = words.length <= 2 && !words.some(startsInLowerCase) && startsInLowerCase(name.slice(-1));
    return type === 'action' && isName && !wordsOf(name).some(isDirection) ? name : '';
  }
  const quiet = new Set([...groupBy(elements, nameIn)].flatMap(([name, own]) => (name && own.length > 1 ? own : [])));
  if (quiet.size <= elements.filter(({ type }) => type === 'character').length) return elements;
  let isSpoken = false;
  return elements.flatMap((element): ScriptElement[] => {
    const isSpeech = isSpoken && element.type === 'action';
    isSpoken = isSpeech ? element.text.startsWith('(') : Boolean(nameIn(element)) && !element.text.includes('\n');
    if (isSpeech) return [{ ...element, type: 'dialogue' }];
    const [cue = '', ...speech] = element.text.split('\n');
    return nameIn(element)
      ? [
          { type: 'character', text: cue, isGuessed: true },
          { type: 'dialogue', text: speech.join('\n') },
        ]
      : [element];
  });
}
