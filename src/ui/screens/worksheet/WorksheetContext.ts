import { createContext, use } from 'react';

import type { TaskId } from '../../../domain/task';

/** What every answer needs. Its identity is stable, so it causes no render. */
export interface WorksheetContextValue {
  taskId: TaskId;
  templateId: string;
  /** Reports that an input of the field holds text that is invalid or not saved. Returns a function that ends it. */
  addUnsavedInput(fieldKey: string): () => void;
}

export const WorksheetContext = createContext<WorksheetContextValue | null>(null);

export function useWorksheetContext(): WorksheetContextValue {
  const value = use(WorksheetContext);
  if (!value) throw new Error('useWorksheetContext requires a WorksheetContext');
  return value;
}
