import {isOrderOpen} from '@roostline/core/orders/orderStatus';
import Package from 'lucide-react-native/icons/package';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {CardGrid} from '../../../components/layout/CardGrid';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useOrders} from '../../../parts/hooks';
import {useOrderPolling} from '../../../parts/useOrderPolling';
import {BrowsePartsButton} from '../shop/BrowsePartsButton';
import {ConnectionNotice, ConnectionProblem} from '../shop/ConnectionProblem';
import {OrderCard} from './OrderCard';

export function OrdersScreen(): ReactElement {
  const loadedOrders = useOrders();
  const orders = loadedOrders ?? [];
  const {error, refresh} = useOrderPolling(orders.some(isOrderOpen));

  function renderEmptyState(): ReactElement {
    if (error) {
      return <ConnectionProblem error={error} onRetry={refresh} />;
    }
    if (!loadedOrders) {
      return <LoadingState message="Loading your orders" />;
    }
    return (
      <EmptyState
        icon={Package}
        title="No orders yet"
        message="Follow each order here, from the shop to your door.">
        <BrowsePartsButton />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Orders" />} isScrollable={false}>
      <CardGrid
        data={orders}
        keyExtractor={order => order.id}
        renderCard={order => <OrderCard order={order} />}
        ListHeaderComponent={
          error && orders.length > 0 ? <ConnectionNotice error={error} onRetry={refresh} /> : null
        }
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}
