import type {ServerContext} from '../context';

export async function startOrderJobs(_context: ServerContext): Promise<void> {}
