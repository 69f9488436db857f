import * as Device from 'expo-device';

/** The model, such as "iPhone 17". The name that the owner gave the phone stays on it. */
export function getDeviceName(): string | undefined {
  return Device.modelName ?? Device.osName ?? undefined;
}
