import accounts from './001-accounts';
import garage from './002-garage';
import pitCard from './003-pit-card';
import routes from './004-routes';
import rides from './005-rides';
import parts from './006-parts';
import regions from './007-regions';

/** SQL by migration name, in order. A released migration is never edited: append a new one. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-garage': garage,
  '003-pit-card': pitCard,
  '004-routes': routes,
  '005-rides': rides,
  '006-parts': parts,
  '007-regions': regions,
};
