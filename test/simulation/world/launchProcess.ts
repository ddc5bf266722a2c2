import { createServices, type Services } from '../../../src/createServices';
import type { CorePlatform } from '../../../src/platform/Platform';
import type { StorageFault } from '../Week';

export class InjectedStorageError extends Error {}

/** One run of the app, from its launch to its kill. */
export interface AppProcess {
  services: Services;
  isAlive: boolean;
  /** The writes since the last `setStorageFault`. */
  writeCounts: Record<StorageFault['resource'], number>;
  setStorageFault(fault: StorageFault | undefined): void;
  /** From now on, no call of this process to the database, the files, the secure store or the network returns. */
  kill(): void;
  /** Resolves when `runWork` has ended or the process is killed. */
  runUntilKilled(runWork: () => Promise<void>): Promise<void>;
}

const READ_STATEMENT_PATTERN = /^\s*(select|pragma|begin|rollback)/i;

export async function launchProcess(device: CorePlatform, onKill: () => void): Promise<AppProcess> {
  const { fileStore, secureStore, sqliteConnection } = device;
  const killListeners: (() => void)[] = [];
  let storageFault: StorageFault | undefined;

  const appProcess: Omit<AppProcess, 'services'> = {
    isAlive: true,
    writeCounts: { database: 0, file: 0 },
    setStorageFault(fault) {
      storageFault = fault;
      appProcess.writeCounts = { database: 0, file: 0 };
    },
    kill() {
      if (!appProcess.isAlive) return;
      appProcess.isAlive = false;
      onKill();
      killListeners.forEach((listener) => listener());
    },
    runUntilKilled: (runWork) => Promise.race([new Promise<void>((resolve) => killListeners.push(resolve)), runWork()]),
  };

  function countWrite(resource: StorageFault['resource']): void {
    const writeIndex = appProcess.writeCounts[resource]++;
    if (storageFault?.resource !== resource || storageFault.writeIndex !== writeIndex) return;
    if (storageFault.effect === 'kill') return appProcess.kill();
    throw new InjectedStorageError(`${resource} write at writeIndex ${writeIndex} failed`);
  }

  function guardCall<Arguments extends unknown[], Result>(
    call: (...callArguments: Arguments) => Promise<Result>,
    beforeCall?: (...callArguments: Arguments) => void,
  ): (...callArguments: Arguments) => Promise<Result> {
    return async (...callArguments) => {
      if (appProcess.isAlive) beforeCall?.(...callArguments);
      return appProcess.isAlive ? call(...callArguments) : new Promise<never>(() => {});
    };
  }

  const services = await createServices({
    ...device,
    fetch: guardCall(device.fetch),
    sqliteConnection: {
      executeStatement: guardCall(sqliteConnection.executeStatement, (sql) => {
        if (!READ_STATEMENT_PATTERN.test(sql)) countWrite('database');
      }),
    },
    fileStore: {
      getUri: fileStore.getUri,
      getTotalByteCount: guardCall(fileStore.getTotalByteCount),
      hasFile: guardCall(fileStore.hasFile),
      readFile: guardCall(fileStore.readFile),
      writeFile: guardCall(fileStore.writeFile, () => countWrite('file')),
      deletePath: guardCall(fileStore.deletePath, () => countWrite('file')),
      deleteAllFiles: guardCall(fileStore.deleteAllFiles, () => countWrite('file')),
    },
    secureStore: {
      getItem: guardCall(secureStore.getItem),
      setItem: guardCall(secureStore.setItem),
      deleteItem: guardCall(secureStore.deleteItem),
    },
  });
  return Object.assign(appProcess, { services });
}
