import { tabStrings } from '@fernday/strings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Earth from 'lucide-react-native/icons/earth';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

/** Each tab, with the screen that the round button beside the tab bar opens. */
export const TABS = [
  {
    name: 'Today',
    label: tabStrings.today,
    icon: Camera,
    action: { routeName: 'Settings', label: tabStrings.settings, icon: Settings },
  },
  {
    name: 'Calendar',
    label: tabStrings.calendar,
    icon: CalendarDays,
    action: { routeName: 'Recap', label: tabStrings.recap, icon: Share },
  },
  {
    name: 'Friends',
    label: tabStrings.friends,
    icon: Users,
    action: { routeName: 'AddFriend', label: tabStrings.addFriend, icon: UserPlus },
  },
  {
    name: 'Globe',
    label: tabStrings.globe,
    icon: Earth,
    action: { routeName: 'GlobeList', label: tabStrings.globeList, icon: LayoutGrid },
  },
] as const;
