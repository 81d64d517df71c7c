import {countUnits} from '@roostline/core/orders/cartItems';
import type {PricedCart} from '@roostline/core/orders/priceCart';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Button, type ButtonProps} from '../../../components/Button';
import {Figure} from '../../../components/Figure';
import {Fill, Row} from '../../../components/layout/Row';

/** The cart's total beside the screen's main button. */
export function TotalBar({cart, ...buttonProps}: ButtonProps & {cart: PricedCart}): ReactElement {
  const {formatCount, formatMoney} = useFormatter();
  return (
    <Row gap="lg">
      <Figure
        value={formatMoney(cart.total, cart.currency)}
        label={formatCount(countUnits(cart.items), 'item')}
      />
      <Fill>
        <Button {...buttonProps} />
      </Fill>
    </Row>
  );
}
