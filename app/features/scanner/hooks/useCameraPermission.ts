import { useEffect, useState } from 'react';

import { subscribeToAppState } from '@app/components/hooks/appState';
import { useServices } from '@app/services/ServicesContext';
import type { CameraPermissionStatus } from '@app/services/types';

/** Asks on first use, and refreshes when the user returns from the system settings. */
export function useCameraPermission(): CameraPermissionStatus {
  const { camera } = useServices();
  const [status, setStatus] = useState(() => camera.getPermissionStatus());

  useEffect(() => {
    if (camera.getPermissionStatus() === 'notRequested') {
      camera.requestPermission().then(setStatus, () => setStatus('denied'));
    }
    return subscribeToAppState(() => setStatus(camera.getPermissionStatus()));
  }, [camera]);

  return status;
}
