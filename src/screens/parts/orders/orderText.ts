import type {Order, OrderStatus} from '@roostline/core/orders/order';
import {isAwaitingPayment} from '@roostline/core/orders/orderStatus';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import type {BadgeProps} from '../../../components/Badge';

export const STATUS_BADGES: Record<OrderStatus, Required<BadgeProps>> = {
  draft: {label: 'Draft', tone: 'muted', icon: FileText},
  submitted: {label: 'Submitted', tone: 'warning', icon: Send},
  confirmed: {label: 'Confirmed', tone: 'info', icon: CircleCheck},
  shipped: {label: 'Shipped', tone: 'info', icon: Truck},
  delivered: {label: 'Delivered', tone: 'ok', icon: PackageCheck},
  cancelled: {label: 'Cancelled', tone: 'muted', icon: Ban},
  failed: {label: 'Failed', tone: 'danger', icon: CircleAlert},
};

export function getOrderTitle({partnerOrderId}: Order): string {
  return partnerOrderId ? `Order ${partnerOrderId}` : 'Order';
}

/** Says where the order is, or why it ended. */
export function describeOrderStatus(order: Order): string {
  const {partnerName, failureReason} = order;
  switch (order.status) {
    case 'draft':
    case 'submitted':
      return isAwaitingPayment(order)
        ? `${partnerName} has your order, and confirms it once you have paid.`
        : `${partnerName} has not answered yet. We keep asking, so there is no need to order again.`;
    case 'confirmed':
      return `${partnerName} is packing your parts.`;
    case 'shipped':
      return 'Your parts are on their way.';
    case 'delivered':
      return 'Your parts have arrived. You can pick them when you log a service.';
    case 'cancelled':
      return failureReason ?? 'This order was cancelled.';
    case 'failed':
      return failureReason ?? `${partnerName} refused this order.`;
  }
}
