import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {expect, test} from '../support/browserTest';
import {buildService, putBikeWithPlans} from '../support/garageRecords';
import {openBike} from '../support/garageScreens';

test('the service book is shared offline as a CSV file', async ({phone, page, rider}) => {
  const notes = 'Öhlins seal, "weeping"\nleft leg';
  const {bikeId, planIds} = await putBikeWithPlans(rider);
  await rider.putRecord('serviceRecords', buildService(bikeId, {planIds, notes, cost: 572.69}));
  await phone.signIn(rider);
  await phone.setOnline(false);
  await openBike(phone);
  await phone.openTab('History');
  await phone.pressButton('Share service book');
  const downloadEvent = page.waitForEvent('download');
  await phone.getText('Spreadsheet (CSV)').click();

  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/KTM.300.EXC.service.book\.csv$/i);
  expect(Papa.parse(text, {header: true}).data).toMatchObject([
    {Jobs: 'Oil change', Notes: notes, Cost: '572.69', Currency: 'EUR'},
  ]);
});
