import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';

export async function seedGarage(_stack: Stack, _rider: ApiRider): Promise<void> {}
