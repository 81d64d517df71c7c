import type {ReactElement} from 'react';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function RouteDetailScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Route" />}>{null}</Screen>;
}
