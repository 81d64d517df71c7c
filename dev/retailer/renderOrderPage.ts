import {calculateTotal} from '@roostline/core/orders/cartItems';
import {createFormatter} from '@roostline/core/units/createFormatter';
import type {RetailerOrder} from './retailerOrders';

export const RETAILER_NAME = 'Sample Moto Supply';

const STYLE = `
  body {margin: 0; background: #f3f4f6; color: #111827; font: 16px/1.5 system-ui, sans-serif}
  header {padding: 16px 24px; background: #b91c1c; color: #fff; font-weight: 700}
  main {max-width: 480px; margin: 24px auto; padding: 8px 24px 24px; background: #fff; border-radius: 8px}
  table {width: 100%; border-collapse: collapse}
  td, th {padding: 10px 0; border-top: 1px solid #e5e7eb; text-align: left}
  td:last-child, th:last-child {padding-left: 16px; text-align: right}
  button {width: 100%; margin-top: 12px; padding: 14px; border: 1px solid #b91c1c; border-radius: 6px; background: #fff; color: #b91c1c; font: inherit; font-weight: 700}
  button:first-child {background: #b91c1c; color: #fff}`;

const PAYMENT_FORM = `<form method="post">
  <button name="choice" value="pay">Pay now</button>
  <button name="choice" value="cancel">Cancel order</button>
</form>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** The checkout page while the order is unpaid, and its tracking page afterwards. */
export function renderOrderPage({number, status, items, currency}: RetailerOrder): string {
  const {formatMoney} = createFormatter('metric');
  const itemRows = items.map(
    item =>
      `<tr><td>${item.qty} × ${escapeHtml(item.name)}<td>${formatMoney(calculateTotal([item], currency), currency)}`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${RETAILER_NAME}</title>
<style>${STYLE}</style>
<header>${RETAILER_NAME}</header>
<main>
  <h1>Order ${number}</h1>
  <p>This is a stand-in shop. No money moves and nothing is sent.</p>
  <table>${itemRows.join('')}<tr><th>Total<th>${formatMoney(calculateTotal(items, currency), currency)}</table>
  ${status === 'submitted' ? PAYMENT_FORM : `<h2>This order is ${status}</h2><p>You can go back to Roostline.</p>`}
</main>`;
}
