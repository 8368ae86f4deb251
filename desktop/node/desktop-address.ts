export const LOOPBACK_ADDRESS = '127.0.0.1';

/** The browser stores the database per origin: on another port, every recording would be missing. */
export const DESKTOP_PORT = 47321;

export const DESKTOP_URL = `http://${LOOPBACK_ADDRESS}:${DESKTOP_PORT}`;
