import Papa from 'papaparse';
import {buildSummary, readMeterOn} from '../../../test/support/garageRecords';
import {createFormatter} from '../../units/createFormatter';
import {renderServiceBookCsv} from './serviceBookCsv';
import {renderServiceBookHtml} from './serviceBookHtml';

const options = {formatter: createFormatter('metric'), includesCosts: true};

function renderCsvRow(service) {
  const csv = renderServiceBookCsv(buildSummary({services: [service]}), options);
  return Papa.parse(csv, {header: true}).data[0];
}

test('a CSV row keeps commas, quotes, line breaks and accents', () => {
  const notes = 'Öl, "frisch"\nsecond line';
  const service = {
    date: '2026-03-08',
    hours: 12,
    parts: [{name: 'Seal', qty: 2}],
    cost: 572.69,
    notes,
  };
  expect(renderCsvRow(service)).toEqual({
    Date: '2026-03-08',
    'Meter hours': '12.0',
    'Lifetime hours': '12.0',
    Jobs: 'Oil change',
    Parts: '2 × Seal',
    Notes: notes,
    Cost: '572.69',
    Currency: 'EUR',
  });
});

test.each(['=1+1', '+2 clicks', '-1 tooth', '@home', '=1+1\nsecond line'])(
  'the CSV keeps %j as text',
  notes => {
    expect(renderCsvRow({notes}).Notes).toBe(`'${notes}`);
  },
);

test('the document escapes markup in every field that the rider types', () => {
  const text = '<i>&"';
  const summary = buildSummary({
    bike: {make: text, model: text, vin: text},
    plans: [{task: text}],
    services: [{notes: text, parts: [{name: text, qty: 1}]}],
  });
  const html = renderServiceBookHtml(summary, options);
  expect(html).not.toContain('<i>');
  expect(html).toContain('&lt;i&gt;&amp;&quot;');
});

test('the document gives lifetime hours after a meter replacement', () => {
  const readings = [
    readMeterOn('2026-03-01', 90),
    readMeterOn('2026-03-02', 0, {correction: 'newMeter'}),
    readMeterOn('2026-05-01', 9),
  ];
  const html = renderServiceBookHtml(
    buildSummary({readings, services: [{date: '2026-04-01', hours: 5}]}),
    options,
  );
  expect(html).toContain('replaced on 2 Mar 2026');
  expect(html).toContain('95.0 h');
});

test.each([renderServiceBookCsv, renderServiceBookHtml])('%p can omit costs', render => {
  const summary = buildSummary({services: [{cost: 572.69}]});
  expect(render(summary, options)).toContain('572.69');
  expect(render(summary, {...options, includesCosts: false})).not.toContain('572.69');
});
