import { Linking, Platform } from 'react-native';
import {
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionResult,
  Permissions,
} from '../../types/platform';

/** The system photo picker needs no permission. */
function getSystemPermissions(name: PermissionName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const permissionsByName =
    Platform.OS === 'ios'
      ? {
          camera: [IOS.CAMERA],
          microphone: [IOS.MICROPHONE],
          calendar: [IOS.CALENDARS_WRITE_ONLY],
          photos: [],
        }
      : {
          camera: [ANDROID.CAMERA],
          microphone: [ANDROID.RECORD_AUDIO],
          // The calendar library reads the newest event id to learn whether the user saved.
          calendar: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
          photos: [],
        };
  return permissionsByName[name];
}

async function requestPermission(
  name: PermissionName,
): Promise<PermissionResult> {
  const permissions = getSystemPermissions(name);
  if (permissions.length === 0) {
    return 'granted';
  }
  const statuses = Object.values(await requestMultiple(permissions));
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  return statuses.every(status => status === 'granted') ? 'granted' : 'denied';
}

export const nativePermissions: Permissions = {
  request: requestPermission,
  openAppSettings: () => Linking.openSettings(),
};
