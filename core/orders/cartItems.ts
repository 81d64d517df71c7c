import {sumBy} from '../arrays/sumBy';
import {type Part, formatPartName} from '../catalogue/part';
import {type CartItem, MAX_CART_ITEMS, MAX_ITEM_QUANTITY} from '../records/parts';
import {toMajorUnits, toMinorUnits} from '../units/money';
import type {OrderItem} from './order';

type Quantity = Pick<CartItem, 'sku' | 'qty'>;

export function toCartItem(part: Part, qty: number): OrderItem {
  const {sku, price, category} = part;
  return {sku, qty, price, name: formatPartName(part), category, terrain: part.tire?.terrain[0]};
}

export function calculateTotal(
  items: readonly Pick<CartItem, 'qty' | 'price'>[],
  currency: string,
): number {
  const minorUnits = items.reduce(
    (sum, {price, qty}) => sum + toMinorUnits(price, currency) * qty,
    0,
  );
  return toMajorUnits(minorUnits, currency);
}

export function countUnits(items: readonly Quantity[]): number {
  return sumBy(items, item => item.qty);
}

export function getQuantity(items: readonly Quantity[], sku: string): number {
  return items.find(item => item.sku === sku)?.qty ?? 0;
}

/** Merges `addedItem` into `items`. Returns undefined if the result would exceed a cart limit. */
export function addItem(items: readonly CartItem[], addedItem: CartItem): CartItem[] | undefined {
  const existingQuantity = getQuantity(items, addedItem.sku);
  const qty = existingQuantity + addedItem.qty;
  const mergedItems =
    existingQuantity > 0
      ? items.map(item => (item.sku === addedItem.sku ? {...addedItem, qty} : item))
      : [...items, addedItem];
  return qty <= MAX_ITEM_QUANTITY && mergedItems.length <= MAX_CART_ITEMS ? mergedItems : undefined;
}

/** A `qty` of 0 removes the item. */
export function setQuantity(items: readonly CartItem[], sku: string, qty: number): CartItem[] {
  return items.map(item => (item.sku === sku ? {...item, qty} : item)).filter(item => item.qty > 0);
}

/** Removes the ordered quantities, keeping whatever was added after the order was placed. */
export function subtractItems(
  items: readonly CartItem[],
  orderedItems: readonly Quantity[],
): CartItem[] {
  return items
    .map(item => ({...item, qty: item.qty - getQuantity(orderedItems, item.sku)}))
    .filter(item => item.qty > 0);
}
