import { headingsKey } from '@shootday/formats';
import { expect, test } from 'vitest';
import { read } from './reading';

// biome-ignore format: a case to a line
test.each([
  ['budget', 'Item,Amount\nCrew,45\nVan,6\nTotal,60', 'gives a total of $60.00, but the rows above add up to $51.00', 'The rows are right', 'planned', [4500, 600]],
  ['budget', 'Item,Estimate,Quote\nCrew,45,50', '2 columns could give', 'Use Quote', 'planned', [5000]],
  ['budget', 'Item,Qty,Rate,Line amount,Total\nDP,3,4,12,\nTax,,,9,\nVan,,,5,\nTotal,,,,26', '2 columns could give', 'Use Line amount', 'planned', [1200, 900, 500]],
  ['budget', 'Item,Amount\nINCOME,\nGrant,90\nCOSTS,\nVan,6', 'as money coming in', 'That is right', 'name', ['Van']],
  ['budget', 'Voce,Spesa\nLuci,45\nAuto,6', 'No heading is a usual one', 'That is right', 'name', ['Luci', 'Auto']],
  ['crew', 'Name,Role\n48 Tanner St.,DP', 'looks like an address', 'Keep it', 'role', ['DP']],
  ['crew', 'Name,Role\nIda Moss,Child', 'may mean that they are a minor.', 'Not a minor', 'isMinor', [undefined]],
  ['crew', 'Name,Known as,Role\n1041,Ida Moss,DP', 'is a number', 'Use Known as', 'personName', ['Ida Moss']],
  ['crew', 'Name,Role\n"Bo Li, Cy Oh",PA', 'is read as 2 people', 'That is right', 'personName', ['Bo Li', 'Cy Oh']],
  ['crew', 'Shoot date,Cast\n3 May,"1.BO LI, 4.CY OH"\n3 May,1.BO LI\n4 May,2.AL ROY', 'listed for 2 dates', 'Only 3 May', 'personName', ['BO LI', 'CY OH']],
  ['schedule', 'Title,Location\nBarn,Farm', 'No row has a start', 'Import it with no times', 'sceneLabel', ['Barn']],
  ['schedule', 'Title,Length\nOpener,900\nTalk,1200', 'more than a day', 'They are right', 'plannedMinutes', [900, 1200]],
  ['schedule', '2pm Dress\n3pm Vows\nCars leave around 9:30pm from the gate', 'Cars leave', 'That is right', 'sceneLabel', ['Dress', 'Vows']],
  ['schedule', 'Name,Role,Phone,Email,Call\nIda,DP,1,,07:00', 'fit People better', 'Import it here', 'sceneLabel', ['Ida']],
  ['shots', 'Shot,First frame,Duration\n10,1,96', 'may count frames', 'Do not read Duration', 'plannedMinutes', [undefined]],
  ['shots', 'Shot,Description,Script\nA,,Warm the wax.', 'is mostly blank', 'Use Script', 'description', ['Warm the wax.']],
])('%s: %j is asked about', (kind, file, cause, answer, field, values) => {
  const reading = read(kind, file);
  expect(reading.asked).toEqual([expect.stringContaining(cause)]);
  expect(reading.answer(answer).asked).toEqual([]);
  expect(reading.answer(answer).column(field)).toEqual(values);
});

// biome-ignore format: a case to a line
test.each([
  ['budget', 'Item,Amount\nCrew,45\nVan,5\nNet,50\nVAT,10\nTotal incl. VAT,60', 'name', ['Crew', 'Van', 'VAT']],
  ['budget', 'Item,Amount\nAbove,50\nDirector,30\nCast,20\nBelow,26\nCrew,20\nFood,6\nTotal,76', 'name', ['Above', 'Above', 'Below', 'Below']],
  ['budget', 'Item,Amount\nCrew,30\nVan,20\nKit,50\nTotal,100', 'name', ['Crew', 'Van', 'Kit']],
  ['budget', 'Category,Item,Cost\nArt,Kite,4\n\nLocation,Parking,\nFood,Tea,9', 'name', ['Art', 'Location', 'Food']],
  ['crew', 'Role,Name\nCAST & CREW,\nDP,Ida\nTALENT / GUESTS,\nBaker,Jo', 'isTalent', [undefined, true]],
  ['schedule', '3:00 PM - Photos\nCeremony: 4-4:30pm\n5:00 PM - Drinks', 'plannedMinutes', [60, 30, undefined]],
  ['schedule', '2:00 pm\t\tVows\n4:00 pm      Speeches\n5:00 pm\t\tDance', 'sceneLabel', ['Vows', 'Speeches', 'Dance']],
  ['schedule', 'Scene,Set,Pages\n12,CABIN,2/8\n,She packs,\n,Lunch,', 'notes', ['She packs', undefined]],
  ['schedule', 'Morning\nTime,Event\n9am,Hair\nAfternoon\nTime,Event\n2pm,Vows', 'plannedMinutes', [300, undefined]],
  ['shots', 'Scene,Shot #,Shot\n1,2,Fog over the quarry', 'label', ['2']],
  ['shots', 'Scene,Shot\n4.0,4A\n5.0,5A', 'sceneLabel', ['4', '5']],
  ['locations', 'Name,Address\nDairy,"Unit 4\n9 Weir Lane"', 'address', ['Unit 4, 9 Weir Lane']],
])('%s: %j needs no question', (kind, file, field, values) => {
  expect(read(kind, file).questions).toEqual([]);
  expect(read(kind, file).column(field)).toEqual(values);
});

test('a corrected mapping holds for the same headings, and for no others', () => {
  const knownMappings = { [headingsKey('budget', ['Item', 'Estimate', 'Quote'])]: ['name', null, 'planned'] };
  expect(read('budget', 'ITEM,Estimate,Quote\nVan,4,5', { knownMappings })).toMatchObject({
    questions: [],
    rows: [{ planned: 500 }],
  });
  expect(read('budget', 'Item,Quote,Estimate\nVan,4,5', { knownMappings }).questions).toHaveLength(1);
});
