import { formatAddress, parseAddress } from './parse-address';

const DEFAULT_PORT = 47322;

test.each([
  ['192.168.1.20', '192.168.1.20', DEFAULT_PORT],
  ['  192. 168 .1.20 ', '192.168.1.20', DEFAULT_PORT],
  ['192,168,1,20', '192.168.1.20', DEFAULT_PORT],
  ['１９２。１６８．１．２０：５００４', '192.168.1.20', 5004],
  ['١٩٢٫١٦٨٫١٫٢٠', '192.168.1.20', DEFAULT_PORT],
  ['\u200e192.168.001.020', '192.168.1.20', DEFAULT_PORT],
  ['10.0.0.2 : 5004', '10.0.0.2', 5004],
  ['FD00::1', 'fd00::1', DEFAULT_PORT],
  ['fe80::1%en0', 'fe80::1%en0', DEFAULT_PORT],
  ['[fe80::1%en0]:5004', 'fe80::1%en0', 5004],
  ['[fd00::1]', 'fd00::1', DEFAULT_PORT],
  ['::ffff:10.0.0.2', '10.0.0.2', DEFAULT_PORT],
])('accepts %j', (input, address, port) => {
  expect(parseAddress(input, DEFAULT_PORT)).toEqual({
    isValid: true,
    socketAddress: { address, port },
  });
});

test.each([
  ['  ', 'Type the address'],
  ['192.168.1', 'four numbers with dots'],
  ['teacher.local', 'four numbers with dots'],
  ['192.168.1.256', 'from 0 to 255'],
  ['192.168.1.20:', 'after the colon'],
  ['192.168.1.20:0', 'after the colon'],
  ['192.168.1.20:65536', 'after the colon'],
  ['192.168.1.20:1e3', 'after the colon'],
  ['0.0.0.0', 'single device'],
  ['224.0.0.251', 'single device'],
  ['255.255.255.255', 'single device'],
  ['ff02::1', 'single device'],
  ['::', 'single device'],
  ['fd00:::1', 'isn’t a complete address'],
  ['1'.repeat(201), 'too long'],
])('rejects %j and names the cause', (input, cause) => {
  expect(parseAddress(input, DEFAULT_PORT)).toEqual({
    isValid: false,
    message: expect.stringContaining(cause),
  });
});

test.each(['192.168.1.20', '192.168.1.20:5004', 'fd00::1', '[fe80::1%en0]:5004'])(
  'formats the parsed form of %s as it was typed',
  (input) => {
    const result = parseAddress(input, DEFAULT_PORT);

    expect(result.isValid && formatAddress(result.socketAddress, DEFAULT_PORT)).toBe(input);
  },
);
