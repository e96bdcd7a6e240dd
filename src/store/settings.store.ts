import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES, type Language } from '../domain/language';
import type { AppServices } from '../services/core/appServices';
import type { Persistence } from '../services/core/persistence.service';

const SETTINGS_KEY = 'settings';

const radiusSchema = z.union([z.literal(50), z.literal(100), z.literal(200)]);

export const RADIUS_OPTIONS_M = radiusSchema.options.map(({ value }) => value);

// An invalid field falls back to its default and leaves the other fields intact.
const settingsSchema = z.object({
  radiusM: radiusSchema.catch(100),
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
