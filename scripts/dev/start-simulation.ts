import getPort from 'get-port';
import { runCommand } from '../run-command';
import { startWorkspaceMetro } from './metro-server';

const PREFERRED_PORT = 47320;

runCommand(async () => {
  const port = await getPort({ port: PREFERRED_PORT });
  await startWorkspaceMetro('dev', port);
  console.log(`\nSimulated phone: http://127.0.0.1:${port}\nPress Ctrl+C to stop.\n`);
});
