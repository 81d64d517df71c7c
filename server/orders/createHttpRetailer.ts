import type {Environment} from '../settings';
import type {Retailer} from './retailer';

export function createHttpRetailer(_environment: Environment): Retailer | undefined {
  return undefined;
}
