import { currentRevision, mapLink, readAddress, SYSTEM } from '@shootday/core';
import { expect, test } from 'vitest';
import { FIVE_CALLS } from '../../../test/support/callsheets';
import { rehearse } from '../../../test/support/rehearsal';

const pin = { lat: 34.1184, lng: -118.3004 };
const PLACE =
  'https://www.google.com/maps/place/Sample+Observatory/@34.2,-118.5,11z/data=!4m6!3m5!8m2!3d34.1184!4d-118.3004!16s';

test.for([
  [PLACE, pin, 'Sample Observatory'],
  ['https://www.google.com/maps/place/Sample+Caf%C3%A9/@34.2,-118.5,11z', undefined, 'Sample Café'],
  ['https://www.google.com/maps/search/?api=1&query=34.1184%2C-118.3004', pin],
  ['https://www.google.com/maps/search/34.1184,+-118.3004?entry=tts', pin],
  ['https://www.google.com/maps/@34.1184,-118.3004,17z', pin],
  ['https://maps.apple.com/?address=1%20Example%20St&ll=34.1184,-118.3004&q=Marked', pin, '1 Example St'],
  ['https://maps.apple.com/place?coordinate=34.1184,-118.3004', pin],
  ['https://www.openstreetmap.org/?mlat=34.1184&mlon=-118.3004#map=12/34.2/-118.5', pin],
  ['geo:0,0?q=34.1184,-118.3004(Gate)', pin],
  ['North gate: https://waze.com/ul?ll=34.1184%2C-118.3004', pin, 'North gate'],
  ['34.1184, -118.3004', pin],
  ['https://maps.google.com/?q=12,14+High+Street', undefined, '12,14 High Street'],
  ['12, 14', undefined, '12, 14'],
  ['https://maps.google.com/?q=94.1,-118.3'],
  ['https://maps.google.com/?q=%E0%A4', undefined, '%E0%A4'],
  ['https://maps.app.goo.gl/abc123'],
])('%s is read', ([text, expected, words]) => {
  const reading = readAddress(text);
  expect([reading.pin, reading.words]).toEqual([expected, words]);
});

test('a short link that was shared with its name opens as it is, and no other link does', () => {
  expect(mapLink({ address: 'Barn\nhttps://maps.app.goo.gl/abc123' })).toBe('https://maps.app.goo.gl/abc123');
  expect(mapLink({ address: 'Barn https://example.test/barn' })).toMatch(/google.*query=Barn$/);
});

function house() {
  const shoot = rehearse().plan(FIVE_CALLS);
  const place = () => shoot.day.locations.all()[0];
  const { id, address } = place();
  return {
    shoot,
    place,
    edit: (set) => shoot.act('location.edit', { id, set }),
    find: () => shoot.act('location.recordLookUp', { id, address, found: { ...pin, label: 'Found' } }, { by: SYSTEM }),
  };
}

test('a pasted link is the pin that maps open at, in the project too, until another address is typed', () => {
  const { shoot, place, edit } = house();
  edit({ address: 'https://maps.google.com/?q=34.1184,-118.3004' });
  expect(shoot.project.projectLocations.all()).toMatchObject([{ ...pin, address: '14 Example Terrace' }]);
  expect(mapLink(place())).toContain('34.1184');
  const { actionId } = edit({ address: '9 Other Road' });
  expect([place().lat, mapLink(place())]).toEqual([undefined, expect.stringContaining('Other')]);
  shoot.act('undo', { actionId });
  expect(place()).toMatchObject(pin);
});

test('a found pin makes no revision, goes with its address, and is dropped if it comes late', () => {
  const { shoot, place, edit, find } = house();
  shoot.act('callsheet.send');
  find();
  expect([place().lat, currentRevision(shoot.day).number]).toEqual([pin.lat, 1]);
  shoot.act('projectLocation.edit', { id: place().projectLocationId, set: { address: '9 Other Road' } });
  find();
  expect(place().lat).toBeUndefined();
  edit({ address: '14 Example Terrace', lat: 1, lng: 2 });
  find();
  edit({ address: '14 Example Terrace, Sampleton' });
  expect(place().lat).toBe(1);
});

test.for([
  [{ address: '9 Other Road' }, undefined],
  [{ address: '14 Example Terrace, Exampleville' }, undefined],
  [{ address: 'https://maps.google.com/?q=39.7,-104.9' }, undefined],
  [{ address: null }, undefined],
  [{ lat: 39.7, lng: -104.9 }, undefined],
  [{ address: '14, example terrace' }, 'General'],
  [{ address: 'https://maps.google.com/?q=34.119,-118.301' }, 'General'],
  [{ address: '9 Other Road', hospital: 'General' }, 'General'],
  [{ name: 'Home' }, 'General'],
])('after the edit %j, the hospital is %s', ([set, hospital]) => {
  for (const scope of ['day', 'project']) {
    const { shoot, place, edit, find } = house();
    find();
    edit({ hospital: 'General' });
    const { actionId } =
      scope === 'day' ? edit(set) : shoot.act('projectLocation.edit', { id: place().projectLocationId, set });
    for (const each of [place(), ...shoot.project.projectLocations.all()])
      expect([each.hospital, each.formerHospital]).toEqual([hospital, hospital ? undefined : 'General']);
    shoot.act('undo', { actionId });
    expect([place().hospital, place().formerHospital]).toEqual(['General', undefined]);
  }
});

test('a hospital that was chosen with no signal does not land on a new address, and nor does a typed pin', () => {
  const { shoot, place, edit } = house();
  edit(pin);
  const phone = shoot.phone('secondAd');
  phone.act('location.edit', { id: place().id, set: { hospital: 'Near the old one' } }, '06:00');
  edit({ address: '9 Other Road' });
  expect(phone.sync()[0].refusal.message).toContain('“Address” was changed');
  expect([place().hospital, place().lat]).toEqual([undefined, undefined]);
});
