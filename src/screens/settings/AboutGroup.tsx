import { mapStrings, settingsStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';

const strings = settingsStrings.about;

export function AboutGroup(): ReactNode {
  const navigation = useNavigation();
  const { appInfo, links } = useServices();
  const { showToast } = useToast();

  /** Shows the address instead on a phone without a mail app. */
  function contactSupport(): void {
    const subject = encodeURIComponent(strings.formatSupportSubject(appInfo.version));
    links
      .openExternalUrl(`mailto:${appInfo.supportEmail}?subject=${subject}`)
      .catch(() => showToast(strings.formatSupportAddress(appInfo.supportEmail)));
  }

  return (
    <>
      <ListGroup title={settingsStrings.groups.about}>
        <ListRow icon={Mail} iconColor="blue" label={strings.support} onPress={contactSupport} />
        <ListRow
          icon={ShieldCheck}
          iconColor="green"
          label={strings.privacy}
          onPress={() => navigation.navigate('Legal', { documentName: 'privacy' })}
        />
        <ListRow
          icon={FileText}
          label={strings.terms}
          onPress={() => navigation.navigate('Legal', { documentName: 'terms' })}
        />
      </ListGroup>
      <View className="items-center gap-1.5 pt-3">
        <Wordmark />
        <Text variant="caption" tone="muted">
          {strings.formatVersion(appInfo.version)}
        </Text>
        <Text variant="caption" tone="muted" className="px-4 text-center">
          {mapStrings.credit}
        </Text>
      </View>
    </>
  );
}
