import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoreIcon as IconName } from '@/api/generated/api.schemas';
import { ChoreIcon } from '@/components/ChoreIcon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface IconPickerProps {
  value: IconName;
  onChange: (icon: IconName) => void;
}

/** A row that shows the chore's icon, and opens a sheet with all of them. */
export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  const { t } = useTranslation('chores');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectIcon(icon: IconName): void {
    onChange(icon);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        label={t('editor.icon')}
        value={t(`icons.${value}`)}
        leading={
          <IconTile tint="primaryTint">
            <ChoreIcon name={value} color="primary" />
          </IconTile>
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('editor.iconTitle')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('editor.icon')} style={styles.grid}>
          {Object.values(IconName).map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={t(`icons.${icon}`)}
              aria-checked={icon === value}
              onPress={() => selectIcon(icon)}
              style={styles.cell}
            >
              <View style={[styles.tile, icon === value && styles.selected]}>
                <ChoreIcon name={icon} color={icon === value ? 'primary' : 'text'} size={24} />
              </View>
            </Touchable>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
  tile: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
