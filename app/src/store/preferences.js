import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { directionOf, i18n } from '@config/i18n';
import { applyDirection } from '@device/direction';
import { deviceLanguage } from '@device/region';

/** Choices that belong to the device, and hold nothing about patients. */
export const usePreferences = create(
  persist(() => ({ language: deviceLanguage(), reminders: true }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function showLanguage({ language }) {
  i18n.changeLanguage(language);
  applyDirection(directionOf(language), language);
}

export async function loadPreferences() {
  await usePreferences.persist.rehydrate();
  showLanguage(usePreferences.getState());
  usePreferences.subscribe(showLanguage);
}
