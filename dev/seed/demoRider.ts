import {deriveId} from '@roostline/core/records/deriveId';

export const DEMO_EMAIL = 'demo@roostline.example';

/** A 2024 KTM 300 EXC, a 2023 Yamaha YZ250F and a 2025 Honda CRF450R. */
export type DemoBike = 'ktm' | 'yamaha' | 'honda';

export function getDemoBikeId(rider: {id: string}, bike: DemoBike): string {
  return deriveId(rider.id, `demo-${bike}`);
}
