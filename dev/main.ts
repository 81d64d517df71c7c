import path from 'node:path';
import {seedDemo} from './seed/seedDemo';
import {serveLivePreview} from './server/previewServer';
import {startStack} from './server/startStack';

// The API and the stand-ins take the next two ports.
const PREVIEW_PORT = Number(process.env.DEV_PORT ?? 4100);

async function main(): Promise<void> {
  const stack = await startStack({
    databaseName: process.env.DEV_DATABASE ?? 'roostline_dev',
    mediaDirectory: path.resolve(__dirname, '../.dev/media'),
    apiPort: PREVIEW_PORT + 1,
    standInPort: PREVIEW_PORT + 2,
  });
  await seedDemo(stack);
  // The seed's own sign-in code is of no use to anyone.
  stack.inbox.messages.length = 0;
  const preview = await serveLivePreview(stack, PREVIEW_PORT);

  console.log(`Roostline is running.

  Preview    ${preview.url}
  API        ${stack.apiUrl}
  Stand-ins  ${stack.standInUrl} (tiles, retailer), smtp://127.0.0.1:${stack.inbox.port} (inbox)
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
