import {escapeUTF8 as escapeHtml} from 'entities/lib/escape.js';
import type {ServiceRecord} from '../../records/garage';
import {joinDetails} from '../../text/joinDetails';
import type {Formatter} from '../../units/createFormatter';
import {getBikeDate} from '../bikeCalendar';
import {BIKE_TYPE_LABELS, getModelName} from '../bikeName';
import type {BikeSummary} from '../bikeSummary';
import {toLifetimeTenths} from '../hourLedger';
import {STATUS_LABELS, describeInterval, describeRemaining} from '../planText';
import {toHours} from '../tenths';
import {SERVICE_BOOK_STYLES} from './serviceBookStyles';
import {describeParts, getServiceTitle} from './serviceHistory';
import {sumAllYears} from './serviceTotals';

export interface ServiceBookOptions {
  formatter: Formatter;
  includesCosts: boolean;
}

/**
 * All text enters the document through this function, which escapes it. Empty text renders nothing.
 */
function renderText(tag: string, text: string, className?: 'kicker' | 'figure' | 'detail'): string {
  const attributes = className ? ` class="${className}"` : '';
  return text && `<${tag}${attributes}>${escapeHtml(text)}</${tag}>`;
}

function renderTable(headings: string[], htmlRows: string[][]): string {
  const head = headings.map(heading => renderText('th', heading)).join('');
  const body = htmlRows.map(cells => `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`);
  return htmlRows.length === 0
    ? renderText('p', 'None recorded.', 'detail')
    : `<table><thead><tr>${head}</tr></thead><tbody>${body.join('\n')}</tbody></table>`;
}

function renderFacts(summary: BikeSummary, {formatter, includesCosts}: ServiceBookOptions): string {
  const {ledger, services} = summary;
  const costs = includesCosts ? sumAllYears(summary).costs : [];
  const facts = {
    'Total hours': formatter.formatHours(ledger.lifetimeHours).text,
    'Meter reads': ledger.meters.length > 1 ? formatter.formatHours(ledger.currentHours).text : '',
    Services: String(services.length),
    'Last service': services[0] ? formatter.formatDate(services[0].date) : '',
    Spent: costs.map(({amount, currency}) => formatter.formatMoney(amount, currency)).join(' + '),
  };
  const items = Object.entries(facts)
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `<div>${renderText('dt', label)}${renderText('dd', value)}</div>`);
  return `<dl>${items.join('')}</dl>`;
}

function renderMeterNote({bike, ledger}: BikeSummary, formatter: Formatter): string {
  const dates = ledger.meters
    .slice(1)
    .map(meter => formatter.formatDate(getBikeDate(bike, meter.fittedAtMs)));
  const note = `The hour meter was replaced on ${dates.join(' and ')}. Hours below are the bike’s total.`;
  return dates.length > 0 ? renderText('p', note, 'detail') : '';
}

function renderHistory(
  summary: BikeSummary,
  {formatter, includesCosts}: ServiceBookOptions,
): string {
  function renderCells(service: ServiceRecord): string[] {
    const hours = toHours(toLifetimeTenths(summary.ledger, service));
    const parts = describeParts(service);
    const cost =
      service.cost === undefined ? '' : formatter.formatMoney(service.cost, service.currency);
    return [
      renderText('p', formatter.formatDate(service.date), 'figure') +
        renderText('strong', formatter.formatHours(hours).text, 'figure'),
      renderText('strong', getServiceTitle(service, summary)) +
        renderText('p', parts && `Parts: ${parts}`, 'detail') +
        renderText('p', service.notes, 'detail'),
      ...(includesCosts ? [renderText('p', cost, 'figure')] : []),
    ];
  }
  return renderTable(
    ['When', 'Work done', ...(includesCosts ? ['Cost'] : [])],
    summary.services.map(renderCells),
  );
}

function renderPlans({plans}: BikeSummary, formatter: Formatter): string {
  return renderTable(
    ['Job', 'Status', 'Remaining'],
    plans.map(progress => [
      renderText('strong', progress.plan.task) +
        renderText('p', describeInterval(progress.plan, formatter), 'detail'),
      renderText('p', STATUS_LABELS[progress.status], 'figure'),
      renderText('p', describeRemaining(progress, formatter), 'figure'),
    ]),
  );
}

/** Renders a self-contained, printable document for a buyer. */
export function renderServiceBookHtml(summary: BikeSummary, options: ServiceBookOptions): string {
  const {bike, today} = summary;
  const {formatter} = options;
  const title = `${bike.year} ${getModelName(bike)}`;
  const details = joinDetails(
    bike.type !== 'other' && BIKE_TYPE_LABELS[bike.type],
    `${bike.engineCc} cc ${bike.stroke}`,
    bike.vin && `VIN ${bike.vin}`,
  );
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', `Service book: ${title}`)}
<style>${SERVICE_BOOK_STYLES}</style>
</head>
<body>
<header>
${renderText('p', 'Service book', 'kicker')}
${renderText('h1', title)}
${renderText('p', details, 'detail')}
</header>
<main>
${renderFacts(summary, options)}
<h2>Service history</h2>
${renderMeterNote(summary, formatter)}
${renderHistory(summary, options)}
<h2>Maintenance plan</h2>
${renderPlans(summary, formatter)}
</main>
${renderText('footer', `The owner’s own records, kept in Roostline, as of ${formatter.formatDate(today)}.`)}
</body>
</html>
`;
}
