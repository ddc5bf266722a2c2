import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { useAccount } from '../hooks/useAccount';
import { CannotFinishScreen } from '../screens/cannotFinish/CannotFinishScreen';
import { ConflictsScreen } from '../screens/conflicts/ConflictsScreen';
import { DescriptionScreen } from '../screens/description/DescriptionScreen';
import { ScreenErrorBoundary } from '../screens/failure/ScreenErrorBoundary';
import { FirstSyncScreen } from '../screens/firstSync/FirstSyncScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { CatalogueScreen } from '../screens/parts/CatalogueScreen';
import { PartsScreen } from '../screens/parts/PartsScreen';
import { PhotoDrawingScreen } from '../screens/photos/PhotoDrawingScreen';
import { PhotoScreen } from '../screens/photos/PhotoScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { usePhotoRecovery } from '../screens/photos/usePhotoRecovery';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignOutScreen } from '../screens/settings/SignOutScreen';
import { ReauthenticateScreen } from '../screens/signIn/ReauthenticateScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SignOffScreen } from '../screens/signOff/SignOffScreen';
import { TaskScreen } from '../screens/task/TaskScreen';
import { TimeScreen } from '../screens/time/TimeScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WorksheetScreen } from '../screens/worksheet/WorksheetScreen';
import { useColors } from '../theme/theme';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** For screens on which a horizontal drag draws or pans. From iOS 26 the back gesture starts anywhere. */
const NO_SWIPE_BACK = { gestureEnabled: false };

/** The account decides which routes exist, so signing out unmounts every screen of the previous user. */
export function AppNavigator(): ReactElement | null {
  const account = useAccount();
  const { background } = useColors();
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }), [background]);
  usePhotoRecovery();
  if (account === undefined) return null;
  const isUsable = account !== null && account.lastSyncAt !== null;

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {!account && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {account && !isUsable && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
        {isUsable && (
          <>
            <Stack.Screen name="Today" component={TodayScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SignOut" component={SignOutScreen} />
            <Stack.Screen name="Task" component={TaskScreen} />
            <Stack.Screen name="Worksheet" component={WorksheetScreen} />
            <Stack.Screen name="Description" component={DescriptionScreen} />
            <Stack.Screen name="SignOff" component={SignOffScreen} />
            <Stack.Screen name="Photos" component={PhotosScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} options={NO_SWIPE_BACK} />
            <Stack.Screen name="PhotoDrawing" component={PhotoDrawingScreen} options={NO_SWIPE_BACK} />
            <Stack.Screen name="Notes" component={NotesScreen} />
            <Stack.Screen name="CannotFinish" component={CannotFinishScreen} />
            <Stack.Screen name="Outbox" component={OutboxScreen} />
            <Stack.Screen name="Conflicts" component={ConflictsScreen} />
            <Stack.Screen name="Time" component={TimeScreen} />
            <Stack.Screen name="Parts" component={PartsScreen} />
            <Stack.Screen name="Catalogue" component={CatalogueScreen} />
            <Stack.Screen name="Scan" component={ScanScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Map" component={MapScreen} options={NO_SWIPE_BACK} />
          </>
        )}
        {account && (
          <Stack.Screen name="Reauthenticate" navigationKey={String(isUsable)} component={ReauthenticateScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
