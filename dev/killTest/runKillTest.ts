import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chunk, countBy, invariant, limitAsync, range, sumBy } from 'es-toolkit';
import { build } from 'esbuild';
import { z } from 'zod';
import { createRandom } from '@/dev/samples/createRandom';
import {
  CONTAINER_DIRECTORY_NAME,
  JOURNAL_FILE_NAME,
  type ArchiveModel,
  type JournalEntry,
} from './archiveModel';
import type { SavingProcessOptions } from './savingProcess';
import { verifyArchive } from './verifyArchive';

const KILLS_PER_ARCHIVE = 50;
const MAX_SIGNAL_INDEX = 300;
const MAX_SEED = 2 ** 31;

interface KillResult {
  interruptedStepName: string;
  acknowledgedStepCount: number;
}

const positiveIntegerSchema = z.coerce.number().int().positive();
const { count: killCount, seed } = z
  .object({ count: positiveIntegerSchema.default(50), seed: positiveIntegerSchema.default(1) })
  .parse(parseArgs({ options: { count: { type: 'string' }, seed: { type: 'string' } } }).values);

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tidemark-kill-'));
const bundlePath = path.join(rootDirectory, 'savingProcess.cjs');

/** The child keeps running after its signal, so SIGKILL can arrive inside SQLite or a file write. */
async function runUntilKilled(options: SavingProcessOptions): Promise<JournalEntry[]> {
  const journalPath = path.join(options.directory, JOURNAL_FILE_NAME);
  writeFileSync(journalPath, '');
  const child = spawn(process.execPath, [bundlePath, JSON.stringify(options)], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, NODE_PATH: path.join(__dirname, '../../node_modules') },
  });
  child.stdout.once('data', () => child.kill('SIGKILL'));
  const [exitCode, signal] = await once(child, 'close');
  invariant(
    signal === 'SIGKILL',
    `The saving process ended with code ${exitCode}, signal ${signal}.`,
  );

  // The text after the last line break is empty, or an entry whose step never started.
  const lines = readFileSync(journalPath, 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line));
}

/** Kills one process for each of `killSeeds` in turn, all on one archive. */
async function testArchive(killSeeds: number[], archiveIndex: number): Promise<KillResult[]> {
  const directory = path.join(rootDirectory, `archive-${archiveIndex}`);
  const containerDirectory = path.join(directory, CONTAINER_DIRECTORY_NAME);
  mkdirSync(containerDirectory, { recursive: true });

  let model: ArchiveModel = { documents: {}, usedReferences: [] };
  const results: KillResult[] = [];
  for (const killSeed of killSeeds) {
    const signalIndex = killSeed % MAX_SIGNAL_INDEX;
    const entries = await runUntilKilled({ directory, model, seed: killSeed, signalIndex });
    const lastEntry = entries.pop() ?? { stepName: 'launch', acknowledged: model, pending: model };
    model = await verifyArchive(containerDirectory, lastEntry).catch((cause: unknown) => {
      throw new Error(`${directory} is wrong after a kill in step ${lastEntry.stepName}.`, {
        cause,
      });
    });
    results.push({
      interruptedStepName: lastEntry.stepName,
      acknowledgedStepCount: entries.length,
    });
  }
  console.log(`Archive ${archiveIndex + 1}: ${results.length} kills passed.`);
  return results;
}

async function runKillTest(): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'savingProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['libsql', 'sharp'],
  });
  const getRandom = createRandom(seed);
  const killSeeds = range(killCount).map(() => Math.floor(getRandom() * MAX_SEED));
  const archiveResults = await Promise.all(
    chunk(killSeeds, KILLS_PER_ARCHIVE).map(limitAsync(testArchive, availableParallelism())),
  );
  rmSync(rootDirectory, { recursive: true });

  const results = archiveResults.flat();
  const stepCount = sumBy(results, ({ acknowledgedStepCount }) => acknowledgedStepCount);
  console.log(`Passed: ${results.length} kills, ${stepCount} acknowledged steps, seed ${seed}.`);
  console.log(
    'Kills by interrupted step:',
    countBy(results, (result) => result.interruptedStepName),
  );
}

void runKillTest();
