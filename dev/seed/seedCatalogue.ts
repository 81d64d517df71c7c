import type {Stack} from '../server/startStack';

export async function seedCatalogue(_stack: Stack): Promise<void> {}
