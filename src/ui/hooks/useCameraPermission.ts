import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../platform/Camera';
import { useServices } from './useServices';

/**
 * Asks for the camera permission if the user has not answered yet, and returns it: `null` until it is known.
 * It is read again on every return to the foreground, as the user may have changed it in the system settings.
 */
export function useCameraPermission(): PermissionStatus | null {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera
      .getPermission()
      .then((status) => (status === 'undetermined' ? camera.requestPermission() : status))
      .then(setPermission);
    return appLifecycle.addForegroundListener(() => void camera.getPermission().then(setPermission));
  }, [appLifecycle, camera]);

  return permission;
}
