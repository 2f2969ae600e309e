import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="muted" className="px-1">
          {title}
        </Text>
      )}
      <Card className="px-3.5">
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
