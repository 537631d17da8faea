import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMembers } from '@/hooks/useMembers';
import { useProfilePhoto } from '@/hooks/useProfilePhoto';
import { createThemedStyles, radii, useTheme } from '@/theme';

/** The user's avatar. A press picks a first photo, or offers to replace or remove the present one. */
export function PhotoButton({ size }: { size: number }): ReactNode {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const styles = useStyles();
  const { self } = useMembers();
  const photoMutation = useProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function runAction(action: 'choose' | 'remove'): void {
    setIsSheetOpen(false);
    photoMutation.mutate(action);
  }

  return (
    <>
      <Touchable
        aria-label={t(self.photoSource ? 'photo.change' : 'photo.add')}
        aria-busy={photoMutation.isPending}
        disabled={photoMutation.isPending}
        onPress={() => (self.photoSource ? setIsSheetOpen(true) : runAction('choose'))}
      >
        <Avatar
          name={self.name}
          memberIndex={self.memberIndex}
          photo={self.photoSource}
          size={size}
        />
        <View aria-hidden style={styles.badge}>
          {photoMutation.isPending ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Icon icon={Camera} size={14} />
          )}
        </View>
      </Touchable>
      <Sheet
        visible={isSheetOpen}
        title={t('photo.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <>
            <Button label={t('photo.choose')} onPress={() => runAction('choose')} />
            <Button
              label={t('photo.remove')}
              variant="destructiveText"
              onPress={() => runAction('remove')}
            />
          </>
        }
      >
        <Text color="textSecondary">{t('photo.privacy')}</Text>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    left: -4,
    bottom: -2,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
