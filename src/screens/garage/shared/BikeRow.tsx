import {describeBike, getBikeName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import {type ReactElement, type ReactNode, memo} from 'react';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {BikePicture} from './BikePicture';

export interface BikeRowProps {
  bike: Bike;
  caption?: string;
  trailing?: ReactNode;
}

export const BikeRow = memo(function BikeRowView({
  bike,
  caption = describeBike(bike),
  trailing,
}: BikeRowProps): ReactElement {
  return (
    <Row gap="md">
      <BikePicture bike={bike} width={72} />
      <Fill>
        <Text variant="subheading" numberOfLines={2}>
          {getBikeName(bike)}
        </Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Fill>
      {trailing}
    </Row>
  );
});
