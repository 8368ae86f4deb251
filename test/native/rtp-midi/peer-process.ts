// Runs a session of the npm package rtpmidi on port 5004, and prints its events.
import { createInterface } from 'node:readline';
import { Session } from 'rtpmidi';

const ipVersion = Number(process.argv[2]);
const isPublished = false;
const session = new Session(5004, 'Studio', 'Studio', undefined, isPublished, ipVersion);

function printEvent(event) {
  console.log(JSON.stringify(event));
}

session.on('ready', () => printEvent({ type: 'ready' }));
session.on('message', (_deltaTime, octets) =>
  printEvent({ type: 'midi', hex: octets.toString('hex').match(/../g).join(' ') }),
);
session.on('streamRemoved', () => printEvent({ type: 'ended' }));
session.start();
createInterface(process.stdin).on('line', (line) => session.connect(JSON.parse(line)));
