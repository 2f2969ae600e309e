import type { GlobePost, LocalDate, MonthKey } from '@fernday/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RecapUnit } from '@/lib/recap/recapPeriod';

export type TabParamList = {
  Today: undefined;
  Calendar: { monthKey: MonthKey } | undefined;
  Friends: { shouldRevealRequests: boolean } | undefined;
  /** Opens the card of `post`, which need not be among the posts that the map has loaded. */
  Globe: { post: GlobePost } | undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: undefined;
  ProfileLoading: undefined;
  Introduction: { userId: string };
  ProfileSetup: { userId: string };
  Legal: { documentName: 'terms' | 'privacy' };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** A friend's moment pages through `groupMomentIds`, or by default through today's moments. */
  MomentDetail: { momentId: string; groupMomentIds?: string[] };
  CaptureChoice: { localDate: LocalDate; contentId: string };
  /** Opens on the period of `unit` that contains `localDate`. */
  Recap: { unit: RecapUnit; localDate: LocalDate };
  RecapDays: { unit: RecapUnit; localDate: LocalDate };
  /** Plays the moments of `localDates`, oldest first, without the hidden ones. */
  Play: { title: string; localDates: readonly LocalDate[] };
  AddFriend: { focusesSearch: boolean } | undefined;
  Invite: { inviteCode: string };
  FriendStory: { userId: string };
  GlobeList: { geohashes: string[] } | undefined;
  Settings: undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  ChangeHandle: undefined;
  HiddenDays: undefined;
  BlockedPeople: undefined;
  Import: undefined;
  Export: undefined;
  DeleteAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` everywhere. */
    interface RootParamList extends RootStackParamList {}
  }
}
