import { LINK_PREFIX, momentIdSchema } from '@fernday/domain';

import type { RootStackParamList, TabParamList } from './routes';

/** Matches any host, because the system delivers only the links that the app has claimed. */
const INVITE_ORIGIN_REGEX = /^https?:\/\/[^?#]+\/(?=invite\/)/i;

type StackRoute<Name extends keyof RootStackParamList> = {
  name: Name;
  params: RootStackParamList[Name];
};

/** The tab to select and the screen to open above it. Back from that screen returns to the tab. */
export interface LinkTarget {
  tabName: keyof TabParamList;
  route?: StackRoute<'MomentDetail'> | StackRoute<'Invite'>;
}

/** Returns where a widget, notification or invite URL leads. An unknown URL leads to Today. */
export function parseLink(url: string): LinkTarget {
  const appLink = url.replace(INVITE_ORIGIN_REGEX, LINK_PREFIX);
  const [kind, id = ''] = appLink.slice(LINK_PREFIX.length).split(/[/?#]/);
  if (kind === 'moment' && momentIdSchema.safeParse(id).success) {
    return { tabName: 'Today', route: { name: 'MomentDetail', params: { momentId: id } } };
  }
  if (kind === 'invite' && id !== '') {
    return { tabName: 'Friends', route: { name: 'Invite', params: { inviteCode: id } } };
  }
  return { tabName: kind === 'friends' ? 'Friends' : 'Today' };
}
