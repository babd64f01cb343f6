// Starts the print server and Metro for the dev entry. Arguments pass through to `expo start`.
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { handlePrintRequest, listenOnLoopback } from '@/dev/node/printServer';

async function startDevServers(): Promise<void> {
  const { values } = parseArgs({
    strict: false,
    options: {
      port: { type: 'string', short: 'p', default: '8081' },
      'dev-client': { type: 'boolean', short: 'd' },
    },
  });
  const printOrigin = await listenOnLoopback(handlePrintRequest, 0);

  console.log(`Browser preview: http://localhost:${values.port}`);
  console.log(`Scenarios:       http://localhost:${values.port}/?scenario\n`);

  const nodeArguments = [
    '--require',
    require.resolve('../node/polyfillNode20.js'),
    require.resolve('expo/bin/cli'),
  ];
  const clientArguments = values['dev-client'] ? [] : ['--go'];
  const metro = spawn(
    process.execPath,
    [...nodeArguments, 'start', 'dev', ...clientArguments, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      // The project uses none of Expo's hosted services.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_PRINT_URL: `${printOrigin}/print`,
      },
    },
  );
  process.on('SIGTERM', () => metro.kill());
  metro.on('exit', (exitCode) => process.exit(exitCode));
}

void startDevServers();
