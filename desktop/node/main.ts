import { createServer } from 'node:http';
import sirv from 'sirv';
import { BUILD_DIRECTORY, buildIfOutdated } from './desktop-build';

async function runDesktop(): Promise<void> {
  await buildIfOutdated();
  createServer(sirv(BUILD_DIRECTORY, { single: true, etag: true })).listen(47321, '127.0.0.1');
  console.log('Desktop app: http://127.0.0.1:47321');
}

void runDesktop();
