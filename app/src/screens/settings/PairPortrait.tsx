import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Headline } from '@/components/Headline';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMembers } from '@/hooks/useMembers';
import { getCalendarDate } from '@/lib/dates';
import { createThemedStyles, radii, spacing } from '@/theme';

import { PhotoButton } from './PhotoButton';

const avatarSize = 72;

/** The members' photos and names, and the month in which they paired. */
export function PairPortrait(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { formatDate } = useDateFormat();
  const { self, partner, pairedAt } = useMembers();

  return (
    <View style={styles.portrait}>
      <View style={styles.avatars}>
        <View style={styles.ring}>
          <PhotoButton size={avatarSize} />
        </View>
        {partner && (
          <View style={[styles.ring, styles.overlap]}>
            <Avatar
              name={partner.name}
              memberIndex={partner.memberIndex}
              photo={partner.photoSource}
              size={avatarSize}
            />
          </View>
        )}
      </View>
      <Headline align="center">
        {partner
          ? t('pairNames', { name: self.name, partnerName: partner.name })
          : t('loneName', { name: self.name })}
      </Headline>
      <Text variant="label" align="center">
        {t('since', { month: formatDate(getCalendarDate(pairedAt), 'monthYear') })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  portrait: { gap: spacing.xs },
  avatars: { flexDirection: 'row', justifyContent: 'center' },
  ring: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.background },
  overlap: { marginLeft: -16 },
}));
