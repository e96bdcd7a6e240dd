import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncStatus } from '../store/sync.store';

export const SYNC_ICONS: Record<SyncStatus, LucideIcon> = {
  synced: CloudCheck,
  syncing: CloudUpload,
  offline: CloudOff,
  unavailable: CloudAlert,
};
