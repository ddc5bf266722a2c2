import { storeSetting } from '../database/settings';
import type { ActionContext } from './ActionContext';

export function dismissTaskChanges({ database }: ActionContext): Promise<void> {
  return storeSetting(database, 'taskChanges', []);
}
