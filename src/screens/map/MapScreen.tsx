import type {ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';

export function MapScreen(): ReactElement {
  return <Screen header={<TabHeader title="Map" caption="Roostline" />}>{null}</Screen>;
}
