import type {Part} from '../catalogue/part';
import type {Cart, CartItem} from '../records/parts';
import type {Terrain} from '../tires/tireModel';
import {calculateTotal, toCartItem} from './cartItems';

export interface PricedItem extends CartItem, Pick<Part, 'availability'> {
  name: string;
  terrain?: Terrain;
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
    return {...item, name: item.name ?? item.sku, availability, hasPriceChanged: false};
  }
  return {
    ...toCartItem(part, item.qty),
    availability: part.availability,
    terrain: part.tire?.terrain[0],
    hasPriceChanged: part.price !== item.price,
  };
}

/** Applies the catalogue's `parts` to `cart`. While they are unknown, the stored prices stand. */
export function priceCart(
  cart: Pick<Cart, 'items' | 'currency'>,
  parts: Part[] | undefined,
): PricedCart {
  const items = cart.items.map(item => priceItem(item, parts));
  return {
    items,
    currency: parts?.find(part => part.availability !== 'retired')?.currency ?? cart.currency,
    total: calculateTotal(items),
    hasUnavailableItem: items.some(item => item.availability !== 'inStock'),
  };
}
