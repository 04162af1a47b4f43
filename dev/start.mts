import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const PREVIEW_URL = 'http://localhost:8082';

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

const hostname = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress() ?? 'localhost';
const serverUrl = process.env.PUBLIC_URL ?? `http://${hostname}:${process.env.PORT ?? 4000}`;
const expoVariables = {
  EXPO_PUBLIC_API_URL: serverUrl,
  REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

console.log(`Browser preview: ${PREVIEW_URL}`);

const { result } = concurrently(
  [
    {
      command: 'npm run --silent dev',
      cwd: 'backend',
      env: { PUBLIC_URL: serverUrl },
      name: 'server',
    },
    {
      command: 'npm run --silent preview',
      cwd: 'frontend',
      env: { ...expoVariables, EXPO_UNSTABLE_HEADLESS: '1' },
      name: 'preview',
    },
    // Expo prints its QR code only when it owns the terminal.
    {
      command: 'npm run --silent start',
      cwd: 'frontend',
      env: expoVariables,
      name: 'device',
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'], successCondition: 'first', prefix: 'name' },
);

await result.catch(() => {
  process.exitCode = 1;
});
