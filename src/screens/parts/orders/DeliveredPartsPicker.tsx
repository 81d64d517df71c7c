import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {OrderItem} from '@roostline/core/orders/order';
import {type ServiceRecord, serviceRecordSchema} from '@roostline/core/records/garage';
import {joinDetails} from '@roostline/core/text/joinDetails';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import {Fragment, type ReactElement, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/feedback/Sheet';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {useOrders, useRefresh} from '../../../parts/hooks';
import {colors, spacing} from '../../../theme';
import {PartPicture} from '../art/PartPicture';
import {getOrderTitle} from './orderText';

const MAX_ORDER_COUNT = 20;
const MAX_NAME_LENGTH = serviceRecordSchema.shape.parts.element.shape.name.maxLength ?? undefined;

interface DeliveredPartsPickerProps {
  onPick: (part: ServiceRecord['parts'][number]) => void;
}

/**
 * A button that lists the parts of the latest delivered orders. Renders nothing if there are none.
 */
export function DeliveredPartsPicker({onPick}: DeliveredPartsPickerProps): ReactElement | null {
  const {formatDate} = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const deliveredOrders = (useOrders() ?? []).filter(order => order.status === 'delivered');
  useRefresh(useAccount().orders);
  if (deliveredOrders.length === 0) {
    return null;
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pickItem({name, qty}: OrderItem): void {
    setIsOpen(false);
    onPick({name: name.slice(0, MAX_NAME_LENGTH), qty});
  }

  return (
    <>
      <Button variant="pill" icon={PackageCheck} label="From my orders" onPress={openSheet} />
      <Sheet title="Delivered parts" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {deliveredOrders.slice(0, MAX_ORDER_COUNT).map(order => (
          <Fragment key={order.id}>
            <Text color="muted">
              {joinDetails(getOrderTitle(order), formatDate(toCalendarDate(order.createdAt)))}
            </Text>
            {order.items.map(item => (
              <Card key={item.sku} onPress={() => pickItem(item)} style={styles.item}>
                <PartPicture {...item} size={44} />
                <Fill>
                  <Text variant="bodyStrong">
                    {item.qty} × {item.name}
                  </Text>
                </Fill>
                <Plus size={22} color={colors.accent} />
              </Card>
            ))}
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md},
});
