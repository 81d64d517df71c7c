import PackageOpen from 'lucide-react-native/icons/package-open';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useIsOnline} from '../../../components/hooks/useIsOnline';
import {usePartnerName, useTireCatalogue} from '../../../parts/hooks';
import {useAppSelector} from '../../../store/hooks';
import {ConnectionProblem} from './ConnectionProblem';

type ShopProblemKind = 'offline' | 'noPartner' | 'noCatalogue';

/** Returns why parts cannot be browsed, or undefined if they can. */
export function useShopProblem(): ShopProblemKind | undefined {
  const isOnline = useIsOnline();
  const partnerName = usePartnerName();
  const catalogue = useTireCatalogue();
  // The partner's name arrives with the first sync.
  const hasSynced = useAppSelector(state => state.records.hasCompletedPull);
  if (!isOnline) {
    return 'offline';
  }
  if (hasSynced && partnerName === undefined) {
    return 'noPartner';
  }
  return catalogue?.info === null ? 'noCatalogue' : undefined;
}

export function ShopProblem({kind}: {kind: ShopProblemKind}): ReactElement {
  switch (kind) {
    case 'offline':
      return <ConnectionProblem />;
    case 'noPartner':
      return (
        <EmptyState
          icon={Store}
          title="No parts shop yet"
          message="No partner shop is set up, so parts cannot be ordered. You can still track your tires."
        />
      );
    case 'noCatalogue':
      return (
        <EmptyState
          icon={PackageOpen}
          title="No catalogue yet"
          message="The shop’s tires and parts have not been loaded. Check back later."
        />
      );
  }
}
