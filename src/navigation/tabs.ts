import { tabStrings } from '@fernday/strings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Earth from 'lucide-react-native/icons/earth';
import Users from 'lucide-react-native/icons/users';

export const TABS = [
  { name: 'Today', label: tabStrings.today, icon: Camera },
  { name: 'Calendar', label: tabStrings.calendar, icon: CalendarDays },
  { name: 'Friends', label: tabStrings.friends, icon: Users },
  { name: 'Globe', label: tabStrings.globe, icon: Earth },
] as const;
