import type {ScreenTable} from '../../navigation/params';
import {CartScreen} from './cart/CartScreen';
import {CheckoutScreen} from './cart/CheckoutScreen';
import {DeliveryAddressScreen} from './cart/DeliveryAddressScreen';
import {OrderConfirmationScreen} from './orders/OrderConfirmationScreen';
import {OrderDetailScreen} from './orders/OrderDetailScreen';
import {OrdersScreen} from './orders/OrdersScreen';
import type {PartsParams} from './params';
import {PartDetailScreen} from './shop/PartDetailScreen';
import {PartSearchScreen} from './shop/PartSearchScreen';
import {EditTireScreen, FitTireScreen} from './tires/TireFittingScreens';
import {TireMatcherScreen} from './tires/TireMatcherScreen';

export const partsScreens: ScreenTable<PartsParams> = {
  TireMatcher: () => TireMatcherScreen,
  FitTire: () => FitTireScreen,
  EditTire: () => EditTireScreen,
  PartSearch: () => PartSearchScreen,
  PartDetail: () => PartDetailScreen,
  Cart: () => CartScreen,
  DeliveryAddress: () => DeliveryAddressScreen,
  Checkout: () => CheckoutScreen,
  OrderConfirmation: () => OrderConfirmationScreen,
  Orders: () => OrdersScreen,
  OrderDetail: () => OrderDetailScreen,
};
