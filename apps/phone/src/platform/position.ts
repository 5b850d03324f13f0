import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

export interface Position {
  gpsLat: number;
  gpsLng: number;
}

/** Where the phone is, if that is allowed and known. It may take long indoors, so nothing should wait for it. */
export async function currentPosition(): Promise<Position | undefined> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return undefined;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
    return { gpsLat: coords.latitude, gpsLng: coords.longitude };
  } catch {
    return undefined;
  }
}
