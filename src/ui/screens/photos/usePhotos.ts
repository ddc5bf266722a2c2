import type { UseQueryResult } from '@tanstack/react-query';

import { listPhotos } from '../../../database/photos';
import type { Photo } from '../../../domain/photo';
import type { TaskId } from '../../../domain/task';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

export function usePhotos(taskId: TaskId): UseQueryResult<Photo[]> {
  return useDatabaseQuery(['listPhotos', taskId], (database) => listPhotos(database, taskId));
}
