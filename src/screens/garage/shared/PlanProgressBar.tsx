import type {PlanProgress} from '@roostline/core/garage/planStatus';
import type {ReactElement} from 'react';
import {ProgressBar} from '../../../components/ProgressBar';
import {STATUS_TONES} from './StatusBadge';

export function PlanProgressBar({progress}: {progress: PlanProgress}): ReactElement {
  return (
    <ProgressBar
      fraction={progress.usedFraction}
      color={STATUS_TONES[progress.status]}
      label={`${progress.plan.task} interval used`}
    />
  );
}
