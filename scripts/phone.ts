// Starts the server on the local network and Expo's dev server, and tells the app where the first is.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { ROOT, startExpo } from './expo';

const EVERY_INTERFACE = '0.0.0.0';

function localNetworkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (found) return found.address;
  console.error('This computer is on no network. Join the same Wi-Fi as the phone, or set HOST.');
  process.exit(1);
}

const host = process.env.HOST || EVERY_INTERFACE;
const address = host === EVERY_INTERFACE ? localNetworkAddress() : host;
const serverAddress = `http://${address}:${process.env.PORT || 4000}`;
const loopback = ['127.0.0.1', 'localhost'].includes(address);

console.log(
  `The phone will use the server at ${serverAddress}. Set HOST if that is the wrong network.`,
);

const children = [
  spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { PUBLIC_URL: serverAddress, ...process.env, HOST: host },
  }),
  startExpo(['start', '--host', loopback ? 'localhost' : 'lan', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_URL: serverAddress,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
  }),
];

// Neither is of use without the other.
const stopBoth = (): void => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
