import { Linking } from 'react-native';
import type { PermissionStatus as CameraPermissionStatus } from 'react-native-vision-camera';
import type { PermissionStatus, Permissions } from '../permissions';

const STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

/** The sound library never asks for the microphone on Android, so this does. */
export const nativePermissions: Permissions = {
  async getStatus(name) {
    const { VisionCamera } = await import('react-native-vision-camera');
    return STATUSES[
      name === 'camera'
        ? VisionCamera.cameraPermissionStatus
        : VisionCamera.microphonePermissionStatus
    ];
  },

  async request(name) {
    const { VisionCamera } = await import('react-native-vision-camera');
    const isGranted = await (name === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission());
    return isGranted ? 'granted' : 'denied';
  },

  openSettings: () => Linking.openSettings(),
};
