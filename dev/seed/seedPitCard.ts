import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';

export async function seedPitCard(_stack: Stack, _rider: ApiRider): Promise<void> {}
