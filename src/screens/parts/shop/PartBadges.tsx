import type {Part} from '@roostline/core/catalogue/part';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import PackageX from 'lucide-react-native/icons/package-x';
import type {ReactElement} from 'react';
import {Badge} from '../../../components/Badge';

export function AvailabilityBadge({availability}: Pick<Part, 'availability'>): ReactElement | null {
  if (availability === 'inStock') {
    return null;
  }
  const label = availability === 'retired' ? 'No longer sold' : 'Out of stock';
  return <Badge tone="warning" icon={PackageX} label={label} />;
}

/** `isForBike` says that the part was found by a search filtered by bike. */
export function FitBadge({part, isForBike}: {part: Part; isForBike: boolean}): ReactElement | null {
  if (part.isUniversal) {
    return <Badge tone="info" icon={Globe} label="Universal" />;
  }
  return isForBike ? <Badge tone="ok" icon={Check} label="Fits" /> : null;
}
