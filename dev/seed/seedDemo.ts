import {signInRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {DEMO_EMAIL} from './demoRider';
import {seedCatalogue} from './seedCatalogue';
import {seedGarage} from './seedGarage';
import {seedParts} from './seedParts';
import {seedPitCard} from './seedPitCard';
import {seedRegion} from './seedRegion';
import {seedRides} from './seedRides';
import {seedRoutes} from './seedRoutes';

/**
 * Loads the practice area, the sample catalogue and the demo rider's season, each unless it is
 * there already.
 */
export async function seedDemo(stack: Stack): Promise<void> {
  await seedRegion(stack);
  await seedCatalogue(stack);
  if ((await stack.context.database.users.count({where: {email: DEMO_EMAIL}})) > 0) {
    return;
  }
  const rider = await signInRider(stack);
  for (const seedArea of [seedGarage, seedPitCard, seedRoutes, seedRides, seedParts]) {
    await seedArea(stack, rider);
  }
  // The address is assigned last, so an interrupted seed runs again at the next start.
  await stack.context.database.users.update({email: DEMO_EMAIL}, {where: {id: rider.id}});
}
