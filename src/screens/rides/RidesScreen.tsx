import type {ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';

export function RidesScreen(): ReactElement {
  return <Screen header={<TabHeader title="Rides" caption="Roostline" />}>{null}</Screen>;
}
