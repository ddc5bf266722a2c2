import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IncompleteReason } from '../../domain/note';
import type { TaskId } from '../../domain/task';

/** The parameters of each route. */
export type Routes = {
  SignIn: undefined;
  Reauthenticate: undefined;
  FirstSync: undefined;
  Today: undefined;
  Search: undefined;
  Map: undefined;
  Settings: undefined;
  SignOut: undefined;
  Outbox: undefined;
  Conflicts: undefined;
  Task: { taskId: TaskId };
  Description: { taskId: TaskId };
  Worksheet: { taskId: TaskId; highlightMissing?: boolean };
  SignOff: { taskId: TaskId };
  Photos: { taskId: TaskId };
  Photo: { taskId: TaskId; photoId: string };
  PhotoDrawing: { taskId: TaskId; photoId: string };
  Notes: { taskId: TaskId };
  CannotFinish: { taskId: TaskId; reason?: IncompleteReason };
  Time: { taskId: TaskId };
  Parts: { taskId: TaskId };
  Catalogue: { taskId: TaskId };
  Scan: { taskId: TaskId };
  History: { taskId: TaskId };
};

export type ScreenProps<RouteName extends keyof Routes> = NativeStackScreenProps<Routes, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends Routes {}
  }
}
