// Serves the Node platform over the bridge on the Unix socket named by the first argument.
import { createServer } from 'node:http';
import { WebSocketServer } from 'ws';
import { attachNetworkBridge } from '../../../desktop/node/network/network-bridge';

const server = createServer();
new WebSocketServer({ server }).on('connection', (webSocket) => attachNetworkBridge(webSocket));
server.listen(process.argv[2], () => console.log('listening'));
