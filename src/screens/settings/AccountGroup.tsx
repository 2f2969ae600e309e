import { formatEmail } from '@fernday/domain';
import { accountStrings, friendStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useEmailStatus } from '@/hooks/account/useEmail';
import { useOwnerAuthentication } from '@/hooks/account/useOwnerAuthentication';
import { useUser } from '@/hooks/app/useSession';

import { OtherPhonesRow } from './OtherPhonesRow';
import { ScheduledChangeNotice } from './ScheduledChangeNotice';

export function AccountGroup(): ReactNode {
  const navigation = useNavigation();
  const { handle } = useUser();
  const { data: status } = useEmailStatus();
  const runAsOwner = useOwnerAuthentication();
  return (
    <>
      {status?.scheduledChange && <ScheduledChangeNotice {...status.scheduledChange} />}
      <ListGroup title={accountStrings.group}>
        <ListRow
          icon={Mail}
          iconColor="blue"
          label={accountStrings.email.row}
          value={status && formatEmail(status.email)}
          onPress={() => runAsOwner('changeEmail', () => navigation.navigate('ChangeEmail'))}
        />
        <ListRow
          icon={AtSign}
          iconColor="purple"
          label={accountStrings.handle.row}
          value={friendStrings.formatHandle(handle)}
          onPress={() => navigation.navigate('ChangeHandle')}
        />
        <OtherPhonesRow />
      </ListGroup>
    </>
  );
}
