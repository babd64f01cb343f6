// Captures every screen, sheet and state: npm run screenshots -- OUTPUT_DIRECTORY [FILTER]
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, filter = ''] = process.argv.slice(2);

if (outputDirectory) {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        SCREENSHOT_DIRECTORY: path.resolve(outputDirectory),
        SCREENSHOT_FILTER: filter,
      },
    },
  );
  process.exitCode = status ?? 1;
} else {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILTER]');
  process.exitCode = 2;
}
