import type {MaintenanceStatus} from '@roostline/core/garage/planStatus';
import {STATUS_LABELS} from '@roostline/core/garage/planText';
import type {LucideIcon} from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Badge} from '../../../components/Badge';
import type {Tone} from '../../../theme';

export const STATUS_TONES: Record<MaintenanceStatus, Tone> = {
  ok: 'ok',
  dueSoon: 'warning',
  overdue: 'danger',
};

export const STATUS_ICONS: Record<MaintenanceStatus, LucideIcon> = {
  ok: CircleCheck,
  dueSoon: Clock,
  overdue: TriangleAlert,
};

export function StatusBadge({status}: {status: MaintenanceStatus}): ReactElement {
  return (
    <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} icon={STATUS_ICONS[status]} />
  );
}
