import {useNavigation} from '@react-navigation/native';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {describeParts, getServiceTitle} from '@roostline/core/garage/history/serviceHistory';
import {findMeterOf} from '@roostline/core/garage/hourLedger';
import type {ServiceRecord} from '@roostline/core/records/garage';
import Package from 'lucide-react-native/icons/package';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';

interface ServiceCardProps {
  service: ServiceRecord;
  summary: BikeSummary;
}

export const ServiceCard = memo(function ServiceCardView({
  service,
  summary,
}: ServiceCardProps): ReactElement {
  const navigation = useNavigation();
  const {formatDate, formatHours, formatMoney} = useFormatter();
  const isOnOldMeter = findMeterOf(summary.ledger, service).id !== summary.ledger.meterId;
  return (
    <Card
      testID="service-card"
      style={styles.card}
      onPress={() =>
        navigation.navigate('ServiceEntry', {bikeId: service.bikeId, serviceId: service.id})
      }>
      <Row>
        <Fill>
          <Text variant="caption" color="muted">
            {formatDate(service.date)} · {formatHours(service.hours).text}
            {isOnOldMeter && ' (old meter)'}
          </Text>
        </Fill>
        {service.cost !== undefined && (
          <Text variant="bodyStrong" color="accent">
            {formatMoney(service.cost, service.currency)}
          </Text>
        )}
      </Row>
      <Text variant="subheading" numberOfLines={3}>
        {getServiceTitle(service, summary)}
      </Text>
      {service.parts.length > 0 && (
        <Row>
          <Package size={16} color={colors.muted} />
          <Fill>
            <Text variant="caption" numberOfLines={2}>
              {describeParts(service)}
            </Text>
          </Fill>
        </Row>
      )}
      {service.notes !== '' && (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {service.notes}
        </Text>
      )}
      {service.photoUrls.length > 0 && (
        <Row gap="xs">
          {service.photoUrls.map(photoUrl => (
            <PhotoThumbnail key={photoUrl} photoUrl={photoUrl} label="Service photo" width={54} />
          ))}
        </Row>
      )}
      <SyncMarker recordId={service.id} />
    </Card>
  );
});

const styles = StyleSheet.create({card: {gap: spacing.xs}});
