import type {ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';

export function GarageScreen(): ReactElement {
  return <Screen header={<TabHeader title="Garage" caption="Roostline" />}>{null}</Screen>;
}
