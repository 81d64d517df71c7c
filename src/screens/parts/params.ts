import type {Category} from '@roostline/core/catalogue/categories';
import type {Part} from '@roostline/core/catalogue/part';
import type {TireSetup} from '@roostline/core/records/parts';
import type {TirePosition} from '@roostline/core/tires/tireModel';

/** The tire that a fitting is about. */
export type TireChoice = Pick<
  TireSetup,
  'bikeId' | 'position' | 'tireModelId' | 'tireName' | 'size' | 'terrain'
>;

export type PartsParams = {
  TireMatcher: {bikeId?: string; position?: TirePosition};
  FitTire: TireChoice;
  EditTire: {setupId: string};
  /** `task` is a service plan's task. */
  PartSearch: {bikeId?: string; category?: Category; task?: string};
  /** `part` is the search result, which shows while the details load. */
  PartDetail: {part: Part; bikeId?: string};
  Cart: undefined;
  DeliveryAddress: {continuesToCheckout: boolean};
  Checkout: undefined;
  OrderConfirmation: {orderId: string};
  Orders: undefined;
  OrderDetail: {orderId: string};
};
