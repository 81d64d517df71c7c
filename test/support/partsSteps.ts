import {controlRetailer} from '../../dev/retailer/controlRetailer';
import {seedCatalogue} from '../../dev/seed/seedCatalogue';
import {buildBike} from './builders';
import {SHIP_TO} from './partsFixtures';

/** Loads the sample catalogue, makes the retailer accept, and gives the rider a bike. */
export async function prepareShop(stack, rider, bikeOverrides = {}) {
  await seedCatalogue(stack);
  await controlRetailer(stack, 'accept');
  return rider.putRecord('bikes', buildBike(bikeOverrides));
}

export function pressMatchingButton({page}, name) {
  return page.getByRole('button', {name}).first().click();
}

/** From the Parts tab. */
export async function addFirstResult(phone, searchText) {
  await phone.getField('Search parts').fill(searchText);
  await pressMatchingButton(phone, new RegExp(`^Add .*${searchText}.* to cart$`, 'i'));
}

export async function fillAddress(phone) {
  await phone.getField('Name').fill(SHIP_TO.name);
  await phone.getField('Street and number').fill(SHIP_TO.line1);
  await phone.getField('Town or city').fill(SHIP_TO.city);
  await phone.getField('Postal code').fill(SHIP_TO.postalCode);
  await phone.pressButton('Use this address');
}

/** For a rider who has no address yet. */
export async function openCheckout(phone) {
  await pressMatchingButton(phone, /^Cart, \d+$/);
  await phone.pressButton('Checkout');
  await fillAddress(phone);
}
