import { framesPerSecond, plainLine, type TimecodeRate, takeFlags } from '@shootday/core';
import { approvedPictures, type Footage, framesAt, type LoggedClip, sceneBins } from './logged-clips';
import { urlPath, writeXml, type XmlElement, type XmlOptions } from './xml';

/** Seconds as a fraction, so that each time falls exactly on a frame. */
const timeOf = (frames: number, { timebase, ntsc }: TimecodeRate): string =>
  ntsc ? `${frames * 1001}/${timebase * 1000}s` : `${frames}/${timebase}s`;
const timecodeFormat = ({ dropFrame }: TimecodeRate): string => (dropFrame ? 'DF' : 'NDF');

/** Sound is timed by its samples. */
function rangeOf({ file, sound, start, frames, rate }: LoggedClip): XmlElement {
  if (!sound) return { '@start': timeOf(start, rate), '@duration': timeOf(frames, rate) };
  const sampleRate = file?.sampleRate ?? 48_000;
  const inSamples = (seconds: number): string => `${Math.round(seconds * sampleRate)}/${sampleRate}s`;
  return {
    '@start': inSamples(file?.timeReference ?? start / framesPerSecond(rate)),
    '@duration': inSamples(file?.seconds ?? frames / framesPerSecond(rate)),
  };
}

function formatOf({ rate, file }: Pick<LoggedClip, 'rate' | 'file'>): XmlElement {
  const [width, height] = [file?.width ?? 1920, file?.height ?? 1080];
  const id = `f${width}x${height}p${Math.round(framesPerSecond(rate) * 100)}`;
  return { '@id': id, '@frameDuration': timeOf(1, rate), '@width': width, '@height': height };
}

function assetOf(clip: LoggedClip, id: string | undefined, options: XmlOptions): XmlElement {
  const { channels, file } = clip;
  return {
    '@id': id,
    '@name': clip.name,
    ...rangeOf(clip),
    ...(!clip.sound && { '@hasVideo': 1, '@format': formatOf(clip)['@id'] }),
    ...(channels > 0 && { '@hasAudio': 1, '@audioChannels': channels, '@audioRate': file?.sampleRate }),
    'media-rep': { '@kind': 'original-media', '@src': `file://${urlPath(clip, options)}` },
  };
}

function browserClip(clip: LoggedClip, ref: string | undefined): XmlElement {
  const { take, shot } = clip.logged ?? {};
  const rating = take?.approved ? 'favorite' : take?.mark === 'no_good' ? 'reject' : undefined;
  const keywords =
    take && shot ? [`Shot ${shot.label}`, ...takeFlags(take), ...(take.mark === 'hold' ? ['Hold'] : [])] : [];
  // Final Cut shows the key that ends in "shot" as Take, and has no field for a shot.
  const fields = Object.entries({ reel: clip.reel, scene: clip.scene, shot: take?.number, angle: clip.camera });
  return {
    '@ref': ref,
    '@name': clip.name,
    ...rangeOf(clip),
    '@tcFormat': timecodeFormat(clip.rate),
    note: plainLine(shot?.description, clip.notes) || undefined,
    rating: rating && { ...rangeOf(clip), '@value': rating },
    // A comma would split a keyword in two.
    keyword: keywords.map((keyword) => ({ ...rangeOf(clip), '@value': keyword.replaceAll(',', ' ') })),
    metadata: {
      md: fields.flatMap(([key, value]) =>
        value ? { '@key': `com.apple.proapps.studio.${key}`, '@value': value } : [],
      ),
    },
  };
}

/** FCPXML 1.10: an event for each scene, and a project of the approved takes. */
export function writeFinalCutXml(footage: Footage, options: XmlOptions): string {
  const { title, rate, clips } = footage;
  const ids = new Map(clips.map((clip, index) => [clip, `r${index + 1}`]));
  const approved = approvedPictures(footage);
  const sequenceFormat = formatOf({ rate, file: approved[0]?.file });
  const formats = [sequenceFormat, ...clips.filter(({ sound }) => !sound).map(formatOf)];

  let duration = 0;
  const spine = approved.map((clip) => {
    const frames = framesAt(clip, rate);
    duration += frames;
    return {
      '@ref': ids.get(clip),
      '@name': clip.name,
      '@offset': timeOf(duration - frames, rate),
      '@start': timeOf(clip.start, clip.rate),
      '@duration': timeOf(frames, rate),
      '@tcFormat': timecodeFormat(clip.rate),
    };
  });
  const sequence = {
    '@format': sequenceFormat['@id'],
    '@duration': timeOf(duration, rate),
    '@tcStart': '0s',
    '@tcFormat': timecodeFormat(rate),
    spine: { 'asset-clip': spine },
  };
  const events: XmlElement[] = [...sceneBins(footage)].map(([name, inBin]) => ({
    '@name': name,
    'asset-clip': inBin.map((clip) => browserClip(clip, ids.get(clip))),
  }));
  if (approved.length > 0) events.push({ '@name': 'Approved takes', project: { '@name': title, sequence } });
  return writeXml('fcpxml', {
    '@version': '1.10',
    resources: {
      format: [...new Map(formats.map((format) => [format['@id'], format])).values()],
      asset: clips.map((clip) => assetOf(clip, ids.get(clip), options)),
    },
    library: { event: events },
  });
}
