import { useEffect, useState } from 'react';

import { getDatabaseByteCount } from '../../../database/storage';
import { useServices } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Returns the size of the database and the files. It visits every file, so it runs per sync and not per write. */
export function useCacheByteCount(): number | undefined {
  const { crashReporter, database, fileStore } = useServices();
  const { isRunning } = useSyncStatus();
  const [byteCount, setByteCount] = useState<number>();

  useEffect(() => {
    Promise.all([getDatabaseByteCount(database), fileStore.getTotalByteCount()]).then(
      ([databaseByteCount, fileByteCount]) => setByteCount(databaseByteCount + fileByteCount),
      (error: unknown) => crashReporter.reportError(error),
    );
  }, [crashReporter, database, fileStore, isRunning]);

  return byteCount;
}
