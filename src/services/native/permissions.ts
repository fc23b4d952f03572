import { Linking } from 'react-native';
import type { PermissionStatus as CameraPermissionStatus } from 'react-native-vision-camera';
import type {
  PermissionName,
  PermissionStatus,
  Permissions,
} from '../permissions';

const STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const { VisionCamera } = await import('react-native-vision-camera');
  return STATUSES[
    name === 'camera'
      ? VisionCamera.cameraPermissionStatus
      : VisionCamera.microphonePermissionStatus
  ];
}

/** The sound library never asks for the microphone on Android, so this does. */
export const nativePermissions: Permissions = {
  getStatus,

  async request(name) {
    // Android pauses the activity for a request even when it shows no prompt,
    // and AppState reports that pause as `background`.
    if ((await getStatus(name)) === 'granted') {
      return 'granted';
    }
    const { VisionCamera } = await import('react-native-vision-camera');
    const isGranted = await (name === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission());
    return isGranted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),
};
