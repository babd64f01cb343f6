import type { TestDevice } from './createTestDevice';

interface Fault {
  kind: 'error' | 'kill';
  operationIndex: number;
}

/** Returns how `runAction` ended, or null when it has no operation at `operationIndex`. */
export async function runWithFault(
  device: TestDevice,
  { kind, operationIndex }: Fault,
  runAction: () => Promise<unknown>,
) {
  let operationCount = 0;
  const outcome = await new Promise((resolve) => {
    device.onOperation = () => {
      if (operationCount++ !== operationIndex) return;
      if (kind === 'error') throw new Error(`Injected failure of operation ${operationIndex}`);
      device.killProcess();
      resolve('killed');
    };
    runAction().then(
      () => resolve('resolved'),
      () => resolve('rejected'),
    );
  });
  device.onOperation = null;
  return operationCount > operationIndex ? outcome : null;
}
