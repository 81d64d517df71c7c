import type {Route} from '@roostline/core/records/routes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type {ReactElement} from 'react';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {selectOfflineStatus} from '../../../routes/selectors';
import {useAppSelector} from '../../../store/hooks';
import {colors} from '../../../theme';
import {OFFLINE_STATUS_LABELS} from './offlineText';

export const OFFLINE_STATUS_ICONS = {
  none: {Icon: CloudDownload, color: 'muted'},
  partial: {Icon: CircleDashed, color: 'warning'},
  ready: {Icon: CircleCheck, color: 'ok'},
} as const;

/** One line for a list card. Renders nothing if the route has no download. */
export function OfflineMarker({route}: {route: Route}): ReactElement | null {
  const status = useAppSelector(state => selectOfflineStatus(state, route));
  if (status === 'none') {
    return null;
  }
  const {Icon, color} = OFFLINE_STATUS_ICONS[status];
  return (
    <Row gap="xs">
      <Icon size={14} color={colors[color]} />
      <Text variant="caption" color={color}>
        {OFFLINE_STATUS_LABELS[status]}
      </Text>
    </Row>
  );
}
