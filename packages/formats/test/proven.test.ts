import { describe, expect, test } from 'vitest';
import { read } from './reading';

describe('a second list beside the crew', () => {
  test.each([
    'CREW,,,,CLIENT / TALENT\nName,Role,Cell,,Name,Role,Cell\nIda Moss,DP,555 010 0101,,Bo Tran,Client,555 010 0102',
    'CREW,,,AGENCY\nName,Role,Cell,Name,Role,Cell\nIda Moss,DP,555 010 0101,Bo Tran,Producer,555 010 0102',
    'Our team,,,Client contacts\nName,Phone,,Name,Phone\nIda Moss,555 010 0101,,Bo Tran,555 010 0102',
    'PRODUCTION,,,,AGENCY\nTitle,Name,Phone,,Title,Name,Phone\nDP,Ida Moss,555 010 0101,,Copywriter,Bo Tran,555 010 0102',
  ])('has people of its own: %j', (text) => {
    expect(read('crew', text).rows).toMatchObject([
      { personName: 'Ida Moss', phone: '555 010 0101' },
      { personName: 'Bo Tran', phone: '555 010 0102' },
    ]);
  });

  test('is not made of their agents', () => {
    const text = 'CAST,,,,AGENT\nName,Role,Phone,,Name,Phone\nIda Moss,Nell,555 010 0101,,Bo Tran,555 010 0102';
    expect(read('crew', text).column('phone')).toEqual(['555 010 0101']);
  });
});

test('a banner does not hide the numbers in its column', () => {
  const reading = read('schedule', 'Time,Frame,Action\n08:00,,Crew call\n09:00,5,Gate\n12:00,WRAP,');
  expect(reading.column('sceneNumber')).toEqual([undefined, '5', undefined]);
  expect(reading.column('type')).toEqual(['crew_call', 'scene', 'wrap']);
});

describe('what a file proves', () => {
  const people = '\n\nIda Moss - Gaffer - 555 010 0101\nBo Tran - Director - 555 010 0102';
  const staff = 'Name,Role,Phone\nIda Moss,DP,555 010 0101\nBo Tran,Gaffer,555 010 0102\nTotal staff: ';
  const phases = 'Item,Development,Production,Total\nDirector,300,900,1200\nFlights,80,320,';

  test.each([
    ['crew', `Low Tide - field team${people}`],
    ['crew', `${staff}2`],
    ['budget', `${phases}400`],
    ['budget', 'Item,Total\nA. Personnel,\nDirector,900\nEditor,500\nB. Travel,\nFlights,300\nHotel,250'],
    ['locations', 'Set,Location,Address\nBothy,Glebe Cottage,1 Weir Rd\nDiner,The Plate,7 Ferry St'],
  ])('is not asked about: %s %j', (kind, text) => {
    expect(read(kind, text).asked).toEqual([]);
  });

  test.each([
    ['crew', `Jo Penn - Floral Works${people}`, 'Jo Penn'],
    ['crew', `${staff}3`, 'Total staff: 3'],
    ['budget', `${phases}450`, 'Development'],
  ])('is asked about where it falls short: %s %j', (kind, text, named) => {
    expect(read(kind, text).asked.join()).toContain(named);
  });
});

test('a typed line that is left out is quoted as it was written', () => {
  const text = 'Low Tide - Spring Line\n\nGaffer - Ida Moss - 555 010 0101\nDirector - Bo Tran - 555 010 0102';
  expect(read('crew', text).asked.join()).toContain('“Low Tide - Spring Line”');
});

test('a typed cost keeps how it was worked out', () => {
  const { rows } = read('budget', 'Gaffer - 2 days x $300 = $600\nFood: $120\nVan: $90');
  expect(rows[0]).toMatchObject({ name: 'Gaffer', planned: 60000, description: '2 days x $300' });
});
