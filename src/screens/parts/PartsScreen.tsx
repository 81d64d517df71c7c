import {useNavigation} from '@react-navigation/native';
import {isOrderOpen} from '@roostline/core/orders/orderStatus';
import type {Bike} from '@roostline/core/records/garage';
import Package from 'lucide-react-native/icons/package';
import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {IconButton} from '../../components/IconButton';
import {Screen, screenContentStyle} from '../../components/layout/Screen';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {TabHeader} from '../../components/layout/TabHeader';
import {useActiveBikes} from '../../garage/hooks';
import {useOrders, usePartnerName, useRefresh} from '../../parts/hooks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {partsBikeSelected} from '../../store/slices/partsSlice';
import {Columns} from '../../components/layout/Columns';
import {OrderCard} from './orders/OrderCard';
import {BikeSelector} from './shop/BikeSelector';
import {CartButton} from './shop/CartButton';
import {CategoryTiles} from './shop/CategoryTiles';
import {ConnectionNotice} from './shop/ConnectionProblem';
import {DueJobParts} from './shop/DueJobParts';
import {PartResults} from './shop/PartResults';
import {PartSearchBar} from './shop/PartSearchBar';
import {ShopProblem, useShopProblem} from './shop/ShopProblem';
import {TireMatcherBanner} from './shop/TireMatcherBanner';

function useSelectedBike(): Bike | undefined {
  const bikes = useActiveBikes();
  const bikeId = useAppSelector(state => state.parts.selectedBikeId);
  return bikeId === null ? undefined : (bikes.find(bike => bike.id === bikeId) ?? bikes[0]);
}

function PartsHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <TabHeader
      title="Parts"
      caption={usePartnerName() ?? 'Tires and spares'}
      actions={
        <>
          <IconButton icon={Package} label="Orders" onPress={() => navigation.navigate('Orders')} />
          <CartButton />
        </>
      }
    />
  );
}

export function PartsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const {catalogue, orders} = useAccount();
  const [text, setText] = useState('');
  const bike = useSelectedBike();
  const problem = useShopProblem();
  const openOrder = useOrders()?.find(isOrderOpen);
  const {error, refresh} = useRefresh(catalogue);
  useRefresh(orders);

  function clearBike(): void {
    dispatch(partsBikeSelected(null));
  }

  if (problem) {
    return (
      <Screen header={<PartsHeader />}>
        <TireMatcherBanner bikeId={bike?.id} />
        <ShopProblem kind={problem} />
      </Screen>
    );
  }
  return (
    <Screen header={<PartsHeader />} isScrollable={false}>
      <PartSearchBar value={text} onChangeText={setText} />
      {text.trim() ? (
        <PartResults bikeId={bike?.id} text={text} onClearBike={clearBike} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
          {error !== undefined && <ConnectionNotice error={error} onRetry={refresh} />}
          <Columns>
            <BikeSelector
              caption="Parts for"
              bike={bike}
              onSelect={bikeId => dispatch(partsBikeSelected(bikeId))}
              onClear={clearBike}
            />
            <TireMatcherBanner bikeId={bike?.id} />
          </Columns>
          {openOrder && <OrderCard order={openOrder} />}
          <DueJobParts bikeId={bike?.id} />
          <SectionHeader title="Categories" />
          <CategoryTiles bikeId={bike?.id} />
        </ScrollView>
      )}
    </Screen>
  );
}
