import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Activity } from '@/api/generated/api.schemas';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';

import { getActivityIcon } from './activityIcons';
import { useActivityDetails } from './useActivityDetails';
import { useActivitySentence } from './useActivitySentence';

/** One change in its author's colour. It opens the edited entry or the settlement that it names. */
export function ActivityRow({ activity }: { activity: Activity }): ReactNode {
  const navigation = useNavigation();
  const { formatTime } = useDateFormat();
  const { color, tint } = useMembers().getMember(activity.actorId);
  const sentence = useActivitySentence(activity);
  const details = useActivityDetails(activity);
  const { kind, entryId, settlementId, createdAt } = activity;

  function getPressHandler(): (() => void) | undefined {
    if (settlementId) return () => navigation.navigate('SettlementDetail', { settlementId });
    if (entryId && kind === 'entry_edited') {
      return () => navigation.navigate('EntryDetail', { entryId });
    }
    return undefined;
  }

  const content = (
    <>
      <IconTile tint={tint}>
        <Icon icon={getActivityIcon(kind)} color={color} />
      </IconTile>
      <View style={styles.text}>
        <Text variant="label">{formatTime(createdAt)}</Text>
        <Text variant="bodyStrong">{sentence}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption">
            {detail}
          </Text>
        ))}
      </View>
    </>
  );

  const onPress = getPressHandler();
  if (!onPress) {
    // Focusable, so that a hardware keyboard can scroll a timeline that has no button.
    return (
      <View accessible tabIndex={0} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} color="textSecondary" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 1 },
  chevron: { alignSelf: 'center' },
});
