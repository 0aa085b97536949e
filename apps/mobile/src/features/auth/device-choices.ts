import type { Unit } from '@powerlog/shared/units';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { serverAddress } from '@/platform/server-address';

const KEY = 'deviceChoices';

/** What is chosen before there is an account to keep it in. */
type DeviceChoices = { firstUnit?: Unit; server?: string };

export const useDeviceChoices = create<DeviceChoices>(() => ({}));

export async function loadDeviceChoices(): Promise<void> {
  useDeviceChoices.setState(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'), true);
}

export async function saveDeviceChoices(choices: DeviceChoices): Promise<void> {
  useDeviceChoices.setState(choices);
  await AsyncStorage.setItem(KEY, JSON.stringify(useDeviceChoices.getState()));
}

export function firstUnit(): Unit {
  return useDeviceChoices.getState().firstUnit ?? 'kg';
}

export function serverUrl(): string {
  return useDeviceChoices.getState().server ?? serverAddress.fallback();
}
