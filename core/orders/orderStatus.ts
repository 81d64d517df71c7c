import type {Order, OrderStatus} from './order';

/** The statuses of a successful order, in sequence. */
const FULFILMENT_SEQUENCE: OrderStatus[] = [
  'draft',
  'submitted',
  'confirmed',
  'shipped',
  'delivered',
];

export const OPEN_STATUSES: OrderStatus[] = ['draft', 'submitted', 'confirmed', 'shipped'];

type OrderState = Pick<Order, 'status' | 'partnerOrderId'>;

export interface TimelineStep {
  status: OrderStatus;
  isReached: boolean;
  /** Undefined for a future step, and for one that passed between two status checks. */
  at?: string;
}

/** Whether the status can still change. */
export function isOrderOpen({status}: Pick<Order, 'status'>): boolean {
  return OPEN_STATUSES.includes(status);
}

export function isOrderUnsuccessful({status}: Pick<Order, 'status'>): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** Whether it is still unknown if the partner has the order. */
export function isAwaitingPartner(order: OrderState): boolean {
  return isOrderOpen(order) && order.partnerOrderId === undefined;
}

export function isAwaitingPayment(order: OrderState): boolean {
  return order.status === 'submitted' && order.partnerOrderId !== undefined;
}

/** An order only moves forward, and never leaves a final status. */
export function canChangeStatus(current: OrderStatus, next: OrderStatus): boolean {
  const isForward = FULFILMENT_SEQUENCE.indexOf(next) > FULFILMENT_SEQUENCE.indexOf(current);
  return isOrderOpen({status: current}) && (isForward || isOrderUnsuccessful({status: next}));
}

/** Lists the past and future steps. An unsuccessful order has only its past ones. */
export function buildTimeline(order: Pick<Order, 'status' | 'history'>): TimelineStep[] {
  if (isOrderUnsuccessful(order)) {
    return order.history.map(entry => ({...entry, isReached: true}));
  }
  const currentIndex = FULFILMENT_SEQUENCE.indexOf(order.status);
  return FULFILMENT_SEQUENCE.map((status, index) => ({
    status,
    isReached: index <= currentIndex,
    at: order.history.find(entry => entry.status === status)?.at,
  }));
}
