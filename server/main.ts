import {createLogger} from './createLogger';
import {startServer} from './startServer';

async function main(): Promise<void> {
  const logger = createLogger('info');
  const server = await startServer(process.env, {now: Date.now}, logger);
  logger.info({port: server.port}, 'server listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({signal}, 'server stopping');
      await server.stop();
    });
  }
}

main().catch((error: Error) => {
  console.error(`The server failed to start. ${error.message}`);
  process.exit(1);
});
