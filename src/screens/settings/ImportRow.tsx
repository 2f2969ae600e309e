import { importJobStrings, importStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { isImportUndone, useImportState } from '@/hooks/import/useImportState';

const strings = importJobStrings.entry;

export function ImportRow(): ReactNode {
  const navigation = useNavigation();
  const state = useImportState();
  return (
    <ListRow
      icon={CalendarPlus}
      iconColor="blue"
      label={importStrings.title}
      value={isImportUndone(state) ? strings.undoneRowValue : strings.rowValues[state.status]}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
