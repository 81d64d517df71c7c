import {addItem, getQuantity, setQuantity, subtractItems} from '@roostline/core/orders/cartItems';
import type {Order} from '@roostline/core/orders/order';
import {deriveId} from '@roostline/core/records/deriveId';
import type {Cart, CartItem} from '@roostline/core/records/parts';
import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {AppThunk} from '../store/rootReducer';

export function getCartId(userId: string): string {
  return deriveId(userId, 'carts');
}

/** Returns false, changing nothing, if the cart cannot hold `item`. */
export function addToCart(item: CartItem, currency: string): AppThunk<boolean> {
  return (dispatch, getState, {userId}) => {
    const id = getCartId(userId);
    const items = addItem(selectRecord(getState(), 'carts', id)?.items ?? [], item);
    if (items) {
      dispatch(saveRecord('carts', {id, items, currency}));
    }
    return items !== undefined;
  };
}

function updateCartItems(getNewItems: (cart: Cart) => CartItem[]): AppThunk {
  return (dispatch, getState, {userId}) => {
    const cart = selectRecord(getState(), 'carts', getCartId(userId));
    if (cart) {
      dispatch(saveRecord('carts', {...cart, items: getNewItems(cart)}));
    }
  };
}

export function setCartQuantity(sku: string, qty: number): AppThunk {
  return updateCartItems(cart => setQuantity(cart.items, sku, qty));
}

export function removeOrderedItems(orderedItems: readonly CartItem[]): AppThunk {
  return updateCartItems(cart => subtractItems(cart.items, orderedItems));
}

/** An order can fail after it was accepted, when its items have already left the cart. */
export function restoreMissingItems({items, currency}: Order): AppThunk {
  return (dispatch, getState, {userId}) => {
    const cartItems = selectRecord(getState(), 'carts', getCartId(userId))?.items ?? [];
    for (const item of items.filter(({sku}) => getQuantity(cartItems, sku) === 0)) {
      dispatch(addToCart(item, currency));
    }
  };
}
