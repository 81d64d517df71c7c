import {createHttpClient} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import type {RetailerAction} from './retailerStandIn';

export async function controlRetailer(
  stack: Stack,
  action: RetailerAction,
  orderId?: string,
): Promise<void> {
  await createHttpClient(stack.standInUrl).post('/retailer/control', {action, reference: orderId});
}

/** Submits the stand-in's checkout form. */
export async function payOrder(stack: Stack, orderId: string): Promise<void> {
  await createHttpClient(stack.standInUrl).post(`/retailer/checkout/${orderId}`, 'choice=pay');
}
