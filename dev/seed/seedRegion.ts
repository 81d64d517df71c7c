import type {Stack} from '../server/startStack';

export async function seedRegion(_stack: Stack): Promise<void> {}
