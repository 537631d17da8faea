import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. For a virtualised list, use `RowGroupItem`. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: 0, gap: 0 } });
