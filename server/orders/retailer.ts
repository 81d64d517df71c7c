import type {Order, OrderStatus} from '@roostline/core/orders/order';

/** What the partner reports about an order. */
export type PartnerUpdate = {status: Exclude<OrderStatus, 'draft'>} & Pick<
  Order,
  'partnerOrderId' | 'failureReason' | 'checkoutUrl' | 'trackingNumber' | 'trackingUrl'
>;

export type PartnerOrderRequest = Pick<Order, 'id' | 'items' | 'currency' | 'shipTo'>;

/** A call whose outcome is unknown: the partner may or may not have acted on it. */
export class PartnerUnavailableError extends Error {
  override name = 'PartnerUnavailableError';

  constructor(readonly code: string) {
    super(`The partner gave no usable reply: ${code}`);
  }
}

/** Both methods reject with `PartnerUnavailableError` when the outcome is unknown. */
export interface Retailer {
  name: string;
  /** A refusal resolves, with the status `failed`. */
  placeOrder(order: PartnerOrderRequest): Promise<PartnerUpdate>;
  /** Resolves to undefined if the partner states that it has no such order. */
  findOrder(orderId: string): Promise<PartnerUpdate | undefined>;
}
