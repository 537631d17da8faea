import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ChoreType } from '@/api/generated/api.schemas';
import { ChoreIcon } from '@/components/ChoreIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAmountFormat } from '@/hooks/useAmountFormat';
import { createThemedStyles, radii, spacing } from '@/theme';

interface ChoreGridProps {
  choreTypes: ChoreType[];
  selectedId: string | undefined;
  onSelect: (choreTypeId: string) => void;
}

const tileGap = 10;
const minTileWidth = 86;
const maxFullSizeAmountLength = 6;

/** The chores as a radio group of tiles: three to a line, or fewer where the text needs room. */
export function ChoreGrid({ choreTypes, selectedId, onSelect }: ChoreGridProps): ReactNode {
  const { t } = useTranslation('entries');
  const styles = useStyles();
  const { formatAmount } = useAmountFormat();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * spacing.screen + tileGap;
  const columnCount = Math.max(2, Math.floor(gridWidth / (minTileWidth * fontScale + tileGap)));

  return (
    <View role="radiogroup" aria-label={t('form.chore')} style={styles.grid}>
      {choreTypes.map(({ id, name, icon, unitValue }) => {
        const isSelected = id === selectedId;
        const amount = formatAmount(unitValue);
        return (
          <View key={id} style={[styles.cell, { width: `${100 / columnCount - 0.01}%` }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              aria-label={`${name}, ${amount}`}
              onPress={() => onSelect(id)}
              style={[styles.tile, isSelected && styles.selectedTile]}
            >
              <ChoreIcon name={icon} size={26} color={isSelected ? 'primary' : 'text'} />
              <Text variant="captionStrong" color="text" style={styles.name}>
                {name}
              </Text>
              <Text
                variant="rowAmount"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={amount.length > maxFullSizeAmountLength ? styles.longValue : styles.value}
              >
                {amount}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -tileGap / 2 },
  cell: { padding: tileGap / 2 },
  tile: {
    flexGrow: 1,
    paddingVertical: 12,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedTile: {
    paddingVertical: 11,
    paddingLeft: 11,
    paddingRight: 3,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  name: { flexGrow: 1, marginTop: 12, marginBottom: 2 },
  value: { fontSize: 21 },
  longValue: { fontSize: 17 },
}));
