import {randomUUID} from 'node:crypto';
import {deriveId} from '@roostline/core/records/deriveId';
import {expect} from './browserTest';

export function putRiderRecord(rider, kind, fields) {
  return rider.putRecord(kind, {id: deriveId(rider.id, kind), ...fields});
}

export function putSettings(rider, overrides = {}) {
  return putRiderRecord(rider, 'settings', {
    displayName: 'Alex Moreau',
    emergencyContact: 'Sam (partner) +1 202 555 0142',
    units: 'metric',
    currency: 'EUR',
    notificationsEnabled: true,
    ...overrides,
  });
}

export function putSetup(rider, bike, fields) {
  return rider.putRecord('bikeSetups', {
    id: randomUUID(),
    bikeId: bike.id,
    activatedAt: new Date().toISOString(),
    ...fields,
  });
}

function getFact({page}, label, value) {
  return page.getByRole('group', {name: `${label}: ${value}`, exact: true});
}

export function expectFact(phone, label, value) {
  return expect(getFact(phone, label, value)).toBeVisible();
}

export async function openCardOffline(phone, rider) {
  await phone.signIn(rider);
  await phone.setOnline(false);
  await phone.pressButton('Pit card');
}

export async function openProfile(phone, rider) {
  await phone.signIn(rider);
  await phone.openTab('Profile');
}
