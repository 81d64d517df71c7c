import type {Part} from '../catalogue/part';
import type {Cart, CartItem} from '../records/parts';
import {calculateTotal, toCartItem} from './cartItems';
import type {OrderItem} from './order';

export interface PricedItem extends OrderItem, Pick<Part, 'availability'> {
  hasPriceChanged: boolean;
}

export interface PricedCart {
  items: PricedItem[];
  currency: string;
  total: number;
  hasUnavailableItem: boolean;
}

function priceItem(item: CartItem, parts: Part[] | undefined): PricedItem {
  const part = parts?.find(({sku}) => sku === item.sku);
  if (!part) {
    const availability = parts ? 'retired' : 'inStock';
    const {name = item.sku, category = 'workshop'} = item;
    return {...item, name, category, availability, hasPriceChanged: false};
  }
  return {
    ...toCartItem(part, item.qty),
    availability: part.availability,
    hasPriceChanged: part.price !== item.price,
  };
}

/** Applies the catalogue's `parts` to `cart`. While they are unknown, the stored prices stand. */
export function priceCart(
  cart: Pick<Cart, 'items' | 'currency'>,
  parts: Part[] | undefined,
): PricedCart {
  const items = cart.items.map(item => priceItem(item, parts));
  const currency = parts?.find(part => part.availability !== 'retired')?.currency ?? cart.currency;
  return {
    items,
    currency,
    total: calculateTotal(items, currency),
    hasUnavailableItem: items.some(item => item.availability !== 'inStock'),
  };
}
