import { useStore } from 'zustand';
import type { Language } from '../domain/language';
import type { Settings } from '../domain/settings';
import type { Messages } from '../i18n/en';
import { MESSAGES } from '../i18n/messages';
import { useAppContext } from './use-app-context';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useAppContext().stores.settings, (settings) => settings[key]);
}

export function useLanguage(): Language {
  return useSetting('language');
}

export function useMessages(): Messages {
  return MESSAGES[useLanguage()];
}
