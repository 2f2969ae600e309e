import { importJobStrings, importStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useImportState } from '@/hooks/import/useImportState';

export function ImportRow(): ReactNode {
  const navigation = useNavigation();
  const { status } = useImportState();
  return (
    <ListRow
      icon={CalendarPlus}
      iconColor="blue"
      label={importStrings.title}
      value={importJobStrings.entry.rowValues[status]}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
