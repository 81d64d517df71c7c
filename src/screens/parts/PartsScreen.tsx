import type {ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';

export function PartsScreen(): ReactElement {
  return <Screen header={<TabHeader title="Parts" caption="Roostline" />}>{null}</Screen>;
}
