import {
  type Block,
  blockTitle,
  CALLSHEET_NOTE_LABELS,
  callKey,
  callsheetNote,
  clockChangeNote,
  type DayProgress,
  dayLabel,
  dayWeather,
  fileText,
  formatDate,
  isolate,
  keyContacts,
  line,
  mapLink,
  numberedTitle,
  orderedBlocks,
  phoneLink,
  sortBy,
  toMs,
} from '@shootday/core';
import { type Content, guestPage, type Html, html, multiline, paperClock } from '../layout';
import { sceneLinesOf } from './cast';
import {
  callChanges,
  callDate,
  DO_NOT_COME,
  forecastLines,
  type PersonalCall,
  reportingPlace,
  whoseCall,
  whyOff,
} from './personal-call';
import { revisionChanges } from './revision-changes';
import { isMealOrMove, whereabouts } from './schedule-sections';

const CSS = `
.figure { font-size: 60px; letter-spacing: -1.5px; }
.off { font-size: 48px; color: var(--red); }
.lead { margin: 16px 0 0; }
summary { list-style: none; } summary::-webkit-details-marker { display: none; }
details form { padding: 0 0 12px; }
.row { display: flex; gap: 12px; align-items: center; min-height: 52px; padding: 6px 0; border-top: 1px solid var(--rule); color: inherit; text-decoration: none; }
.row > span { flex: 1; } .row small { display: block; font-size: 15px; color: var(--soft); }
.row time { flex: none; min-width: 4.5em; font-weight: 600; white-space: nowrap; }
.row u { max-width: 55%; color: var(--accent); }
.now { margin: 0 -8px; padding: 6px 8px; background: var(--panel); }
`;

const LATE_MINUTES = [10, 15, 20, 30, 45, 60, 90, 120];

const section = (heading: string, content: Content): Content =>
  [content].flat().some(Boolean) && html`<h2>${heading}</h2>${content}`;

function answerSoFar({ send }: PersonalCall): Content {
  if (send.declinedAt) return html`<p class="panel error" role="status">You told us that you can’t make it.</p>`;
  const late = send.lateMinutes && ` We know that you are about ${send.lateMinutes} minutes late.`;
  return send.confirmedAt && html`<p class="panel good" role="status">✓ Confirmed.${late || ' Thank you.'}</p>`;
}

const paragraph = (text: string | undefined): Content => text && html`<p dir="auto">${multiline(text)}</p>`;

/** A plain form, so that answering needs no script. */
function answerForm({ send }: PersonalCall, answer: string, fields: Content): Html {
  return html`<form method="post"><input type="hidden" name="answer" value="${answer}"><input type="hidden" name="saw" value="${callKey(send.call)}">${fields}</form>`;
}

function answerForms(personal: PersonalCall): Content {
  const { send } = personal;
  const form = (answer: string, fields: Content): Html => answerForm(personal, answer, fields);
  const message = (id: string): Html =>
    html`<label for="${id}">Message (optional)</label><input id="${id}" name="message" maxlength="280">`;
  const minutes = html`<label for="minutes">About how late?</label><select id="minutes" name="minutes">${LATE_MINUTES.map((late) => html`<option value="${late}">${late} minutes</option>`)}</select>`;
  return [
    (!send.confirmedAt || !!send.lateMinutes) &&
      form('confirm', html`<button>${send.lateMinutes ? 'I’ll be on time after all' : 'Confirm my call'}</button>`),
    html`<details><summary class="button quiet">Running late</summary>${form('late', [minutes, message('late'), html`<button>Tell them I’m late</button>`])}</details>`,
    !send.declinedAt &&
      html`<details><summary class="button quiet">Can’t make it</summary>${form('decline', [message('decline'), html`<button>Tell them I can’t come</button>`])}</details>`,
  ];
}

function directions(personal: PersonalCall): Content {
  const place = reportingPlace(personal);
  if (!place) return null;
  const map = mapLink(place);
  return [
    html`<p><b>${place.name}</b><br>${place.address}</p>`,
    place.parking && html`<p><span class="soft">Parking:</span> ${place.parking}</p>`,
    map && html`<a class="button quiet" href="${map}">Open the map</a>`,
  ];
}

function whomToRing(personal: PersonalCall): Content {
  const place = reportingPlace(personal);
  const row = (name: string, role: string | undefined, phone: string | undefined): Content =>
    phone &&
    html`<a class="row" href="${phoneLink(phone)}"><span>${isolate(name)}<small>${role}</small></span><u>${phone}</u></a>`;
  return [
    ...keyContacts(personal.day).map(({ personName, role, phone }) => row(personName, role, phone)),
    place && row(place.onSiteContactName ?? 'On-site contact', `At ${place.name}`, place.onSiteContactPhone),
  ];
}

function attachmentRows({ attachments, url }: PersonalCall): Content {
  return attachments.map(
    ({ id, name, file }) =>
      html`<a class="row" href="${url}/attachments/${id}"><span>${name}<small>${fileText(file)}</small></span><u>Open</u></a>`,
  );
}

/** The forecast that they were sent, and the latest for the same places and hours if it says something else. */
function weather(personal: PersonalCall, { weatherForecasts }: DayProgress): Content {
  const { day, revision } = personal;
  const sent = forecastLines(personal, revision.weather);
  const latest = forecastLines(personal, dayWeather({ ...day, weatherForecasts }));
  const forecast = ([text, credit]: string[], lead?: Content): Content =>
    text && html`<p>${lead}${text}<br><small class="soft">${credit}</small></p>`;
  return [
    paragraph(callsheetNote(day, 'weather')),
    forecast(sent),
    latest[0] !== sent[0] && forecast(latest, html`<b>Latest:</b> `),
  ];
}

function shotRows({ day, shots = [] }: PersonalCall): Content {
  return shots.map(({ label, blockId, people, description, mustGet, status }) => {
    const block = day.blocks.get(blockId);
    const detail = line(mustGet && 'Must get', block && blockTitle(block), people, description);
    return html`<div class="row"><span>${label}<small>${detail}</small></span>${status === 'done' && html`<b class="good">✓ Done</b>`}</div>`;
  });
}

function schedule({ settings, day }: PersonalCall, { status, now, runningTimes }: DayProgress): Html {
  const clock = paperClock(settings, day.shoot);
  const live = status === 'live';
  const blocks = orderedBlocks(day);
  const startOf = (block: Block): number => runningTimes.starts.get(block.id) ?? toMs(block.plannedStart);
  const rows = (live ? sortBy(blocks, ({ type }) => Number(type === 'wrap'), startOf) : blocks).map((block) => {
    const [start, planned] = [clock(startOf(block)), clock(block.plannedStart)];
    const current = block.id === runningTimes.currentId;
    const detail = line(
      whereabouts(day, block),
      start !== planned && `Planned ${planned}`,
      live && block.type === 'wrap' && 'The planned time',
    );
    return html`<div class="row ${current && 'now'}"><time>${start}</time><span>${isMealOrMove(block) ? html`<b>${numberedTitle(block)}</b>` : numberedTitle(block)}<small>${detail}</small></span>${current && html`<b>Now</b>`}</div>`;
  });
  const note =
    live &&
    html`<p class="soft">As of ${clock(now)}. Your own call time does not change unless we send you a new one.</p>`;
  return html`<section id="schedule"><h2>${live ? 'Live schedule' : 'Schedule'}</h2>${note}${rows}</section>`;
}

/** The page's script keeps these parts fresh. None holds a field, so a half-typed message is never disturbed. */
const refreshed = (id: string, content: Content): Html => html`<div id="${id}" data-refreshed>${content}</div>`;

function messageSection({ messages, announcements }: PersonalCall): Content {
  return section(
    'From the production',
    messages.map(({ id, text }) => !announcements?.some((open) => open.id === id) && paragraph(text)),
  );
}

function announcementPanels({ announcements, url }: PersonalCall): Content {
  return announcements?.map(
    ({ id, text }) =>
      html`<form class="panel" method="post" action="${url}/got-it"><input type="hidden" name="id" value="${id}"><p dir="auto"><b>${multiline(text)}</b></p><button>Got it</button></form>`,
  );
}

function standingCall(personal: PersonalCall, progress: DayProgress): Content {
  const { settings, day, send, revision, url } = personal;
  const { place, pickUpTime, makeUpTime, onSetTime } = send.call;
  const clock = paperClock(settings, day.shoot);
  const changes = callChanges(personal);
  return [
    refreshed('summary', [
      paragraph(
        line(
          place,
          pickUpTime && `Pick-up ${clock(pickUpTime)}`,
          makeUpTime && `Make-up ${clock(makeUpTime)}`,
          onSetTime && `On set ${clock(onSetTime)}`,
        ),
      ),
      changes.length > 0 && html`<p class="panel"><b>Changed.</b> ${changes.join(' ')}</p>`,
    ]),
    answerSoFar(personal),
    progress.status === 'locked' ? html`<p class="panel">This day has wrapped. Thank you.</p>` : answerForms(personal),
    refreshed('details', [
      messageSection(personal),
      section(`New in revision ${revision.number}`, revisionChanges(personal).map(paragraph)),
      section('Scenes', sceneLinesOf(day, personal.booking).map(paragraph)),
      section('Files for you', attachmentRows(personal)),
      section('Where to go', directions(personal)),
      section('Your shots', shotRows(personal)),
      section('Who to ring', whomToRing(personal)),
      section('Clock change', paragraph(clockChangeNote(day))),
      schedule(personal, progress),
      section(CALLSHEET_NOTE_LABELS.weather, weather(personal, progress)),
      (['general', 'safety'] as const).map((kind) =>
        section(CALLSHEET_NOTE_LABELS[kind], paragraph(callsheetNote(day, kind))),
      ),
      section('Nearest hospital', paragraph(reportingPlace(personal)?.hospital)),
    ]),
    html`<a class="button quiet" href="${url}/pdf">Full callsheet (PDF)</a><a class="button quiet" href="${url}/calendar">Add to my calendar</a>`,
    personal.sendsReceipts && html`<a class="button quiet" href="${url}/receipts">Send a receipt</a>`,
  ];
}

function cancelledCall(personal: PersonalCall, { status }: DayProgress): Content {
  const { day, send, url } = personal;
  return [
    paragraph(DO_NOT_COME),
    !send.cancelledAt && html`<p class="panel">${multiline(whyOff(day.shoot))}</p>`,
    send.confirmedAt
      ? html`<p class="panel good" role="status">✓ We know that you have seen this. Thank you.</p>`
      : status !== 'locked' && answerForm(personal, 'confirm', html`<button>I have seen this</button>`),
    refreshed('details', [messageSection(personal), section('Who to ring', whomToRing(personal))]),
    html`<a class="button quiet" href="${url}/calendar">Take it off my calendar</a>`,
  ];
}

function callFigure(personal: PersonalCall, figure: string, off: boolean | undefined): Html {
  const date = formatDate(callDate(personal, personal.send.call), 'long');
  return html`<p class="lead soft">${whoseCall(personal.booking)} on ${date}</p><p class="figure ${off && 'off'}">${figure}</p>`;
}

/** One person's page. It shows the revision that they were sent. Only `progress` comes from the day as it is now. */
export function callPage(personal: PersonalCall, progress: DayProgress, problem?: string): string {
  const { settings, day, booking, send, revision } = personal;
  const { call } = send;
  const figure = call.off ? 'Cancelled' : paperClock(settings, day.shoot)(call.callTime);
  const body = [
    refreshed('announcements', announcementPanels(personal)),
    refreshed('heading', [
      html`<p class="soft">${line(settings.name, dayLabel(day.shoot), `Revision ${revision.number}`)}</p><h1>${day.shoot.title}</h1>`,
      html`<p>${line(booking.personName, booking.role)}</p>`,
    ]),
    problem && html`<p class="panel error" role="alert">${problem}</p>`,
    html`<div id="call" data-saw="${callKey(call)}"${!send.openedAt && html` data-unopened`}>${callFigure(personal, figure, call.off)}</div>`,
    call.off ? cancelledCall(personal, progress) : standingCall(personal, progress),
  ];
  const title = line(call.off ? figure : `Call ${figure}`, day.shoot.title);
  return guestPage({ title, body, css: CSS, script: 'call' });
}

/** All that is left to someone who was taken off the day. */
export function removedCallPage(personal: PersonalCall): string {
  const { title } = personal.day.shoot;
  const body = [
    html`<p class="soft">${personal.settings.name}</p><h1>${title}</h1>`,
    callFigure(personal, 'Cancelled', true),
    paragraph(DO_NOT_COME),
    paragraph('If that is news, ring the production.'),
  ];
  return guestPage({ title: line('Cancelled', title), body, css: CSS });
}
