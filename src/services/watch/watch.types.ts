import type { Dictionary } from '../../domain/categorization/dictionary';
import type { Language } from '../../domain/language';
import type { AppServices, Unsubscribe } from '../core/appServices';
import type { ListService } from '../core/list.service';
import type { Persistence } from '../core/persistence.service';
import type { RecordRepository } from '../core/recordRepository.service';

export interface WatchSettings {
  getRadiusM(): number;
  getLanguage(): Language;
  subscribe(listener: () => void): Unsubscribe;
}

export interface WatchDependencies {
  services: Pick<
    AppServices,
    'watchChannel' | 'clock' | 'lifecycle' | 'networkMonitor' | 'placeFinder'
  >;
  persistence: Persistence;
  records: RecordRepository;
  list: ListService;
  settings: WatchSettings;
  deviceId: string;
  getActiveDictionary(): Dictionary;
  /** Pulls, then pushes. Never rejects. */
  syncNow(): Promise<void>;
}
