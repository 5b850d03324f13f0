import { THREE_BLOCKS } from './plans';

export const HOUSE = {
  name: 'House',
  address: '14 Example Terrace',
  hospital: 'Example General',
  onSiteContactName: 'Hattie Holt',
  onSiteContactPhone: '+1 213 555 0180',
};

export const emailOf = (name) => `${name.toLowerCase()}@example.test`;

export const FIVE_CALLS = {
  ...THREE_BLOCKS,
  locations: [HOUSE],
  people: ['Ines', 'Tom', 'Noor', 'Kit', 'Lou'].map((name) => [name, '07:00', { email: emailOf(name) }]),
};

const DEPARTMENTS = ['Production', 'Camera', 'Electric', 'Grip', 'Sound', 'Art', 'Costume', 'Locations', 'Transport'];

export function crewOf(size) {
  const person = (_, index) => [
    `Crew Member ${index + 1}`,
    '07:00',
    { email: emailOf(`crew${index + 1}`), role: 'Assistant', department: DEPARTMENTS[index % DEPARTMENTS.length] },
  ];
  return { ...FIVE_CALLS, people: Array.from({ length: size }, person) };
}

export const addressOf = (mail) => mail.to.value[0].address;

/** The address behind a mail's button. */
export const pageOf = (mail) => /href="([^"]+\/call\/[^"]+)"/.exec(mail.html)[1];

export const attachmentOf = (mail, extension) =>
  mail.attachments.find(({ filename }) => filename.endsWith(extension)).content;

/** Loads a person's page, and gives a way to post its form later. */
export async function loadPage(url) {
  const html = await (await fetch(url)).text();
  const saw = /name="saw" value="([^"]+)"/.exec(html)?.[1];
  return { html, answer: (fields) => fetch(url, { method: 'POST', body: new URLSearchParams({ saw, ...fields }) }) };
}
