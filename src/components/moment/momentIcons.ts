import type { Visibility } from '@fernday/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Earth from 'lucide-react-native/icons/earth';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';

import type { SyncStatus } from '@/lib/journal/journalTypes';

export const VISIBILITY_ICONS: Record<Visibility, LucideIcon> = {
  private: Lock,
  friends: Users,
  globe: Earth,
};

export const SYNC_STATUS_ICONS: Record<SyncStatus['kind'], LucideIcon> = {
  saved: CloudCheck,
  uploading: CloudUpload,
  saving: CloudUpload,
  waiting: CloudOff,
  failed: CircleAlert,
  'partly-saved': CircleAlert,
  'local-only': Smartphone,
};
