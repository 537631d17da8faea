import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/theme';

/** A bulleted card of what a destructive step will do. */
export function ConsequenceList({ consequences }: { consequences: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card role="list" style={styles.list}>
      {consequences.map((consequence) => (
        <View key={consequence} role="listitem" style={styles.item}>
          <View style={styles.bullet} />
          <Text style={styles.text}>{consequence}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 12 },
  item: { flexDirection: 'row', gap: 12 },
  bullet: { width: 6, height: 6, marginTop: 8, borderRadius: 3, backgroundColor: colors.secondary },
  text: { flex: 1 },
}));
