import {type ReactElement, useState} from 'react';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../../navigation/params';
import {CATEGORY_LABELS} from '../labels';
import {CartButton} from './CartButton';
import {PartResults} from './PartResults';
import {PartSearchBar} from './PartSearchBar';
import {ShopProblem, useShopProblem} from './ShopProblem';

/** The parts of one category, or for one maintenance task. */
export function PartSearchScreen({route, navigation}: ScreenProps<'PartSearch'>): ReactElement {
  const {category, task = 'Parts'} = route.params;
  const [text, setText] = useState('');
  const problem = useShopProblem();
  const header = (
    <ScreenHeader title={category ? CATEGORY_LABELS[category] : task} actions={<CartButton />} />
  );
  if (problem) {
    return (
      <Screen header={header}>
        <ShopProblem kind={problem} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <PartSearchBar value={text} onChangeText={setText} />
      <PartResults
        {...route.params}
        text={text}
        onClearBike={() => navigation.setParams({bikeId: undefined})}
      />
    </Screen>
  );
}
