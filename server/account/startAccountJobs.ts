import type {ServerContext} from '../context';

export async function startAccountJobs(_context: ServerContext): Promise<void> {}
