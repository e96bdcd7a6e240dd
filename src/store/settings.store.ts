import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES, type Language } from '../domain/language';
import type { AppServices } from '../services/core/appServices';
import type { Persistence } from '../services/core/persistence.service';

const SETTINGS_KEY = 'settings';

export const RADIUS_OPTIONS_M = [50, 100, 200] as const;

// An invalid field falls back to its default and leaves the other fields intact.
const settingsSchema = z.object({
  radiusM: z.literal(RADIUS_OPTIONS_M).catch(100),
  aiEnabled: z.boolean().catch(true),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  isLocalOnlyNoticeDismissed: z.boolean().catch(false),
  dismissedUnreadableCount: z.number().catch(0),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  deviceLanguage: Language;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export const getActiveLanguage = ({
  language,
  deviceLanguage,
}: SettingsState): Language =>
  language === 'system' ? deviceLanguage : language;

export const loadSettingsStore = async (
  { system }: Pick<AppServices, 'system'>,
  persistence: Persistence,
): Promise<SettingsStore> => {
  const settings = await persistence.readValue(SETTINGS_KEY, settingsSchema);
  return createStore<SettingsState>((set, get) => ({
    ...(settings ?? settingsSchema.parse({})),
    deviceLanguage: system.getDeviceLanguage(),
    updateSettings: changes => {
      set(changes);
      persistence.writeValues({ [SETTINGS_KEY]: settingsSchema.parse(get()) });
    },
  }));
};
