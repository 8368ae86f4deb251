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
// rtpmidi keeps the name's terminating NUL.
session.on('streamRemoved', ({ stream }) =>
  printEvent({ type: 'ended', peerName: stream.name.replace('\0', '') }),
);
session.start();
createInterface(process.stdin).on('line', (line) => session.connect(JSON.parse(line)));
