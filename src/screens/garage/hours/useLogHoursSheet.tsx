import {type ReactNode, useCallback, useState} from 'react';
import {useBikeSummary} from '../../../garage/hooks';
import {LogHoursSheet} from './LogHoursSheet';

export interface LogHoursControl {
  open: (bikeId: string) => void;
  /** Render this in the screen. */
  sheet: ReactNode;
}

export function useLogHoursSheet(): LogHoursControl {
  const [request, setRequest] = useState({bikeId: '', openCount: 0, isVisible: false});
  const summary = useBikeSummary(request.bikeId);
  const open = useCallback(
    (bikeId: string) =>
      setRequest(({openCount}) => ({bikeId, openCount: openCount + 1, isVisible: true})),
    [],
  );
  return {
    open,
    sheet: summary && (
      <LogHoursSheet
        key={request.openCount}
        summary={summary}
        isVisible={request.isVisible}
        onClose={() => setRequest({...request, isVisible: false})}
      />
    ),
  };
}
