import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** More text by which a search finds the option. */
  keywords?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'visible' | 'label' | 'title' | 'footer' | 'onClose'
> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Adds a search field and virtualises the list. */
  searchable?: boolean;
}

interface SearchableListProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

/** Folds letter case, full-width forms and Latin accents, so that "sao" finds "São Paulo". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

function SearchableList<Value>({ options, renderOption }: SearchableListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = options.filter(({ label, description, keywords }) =>
    normalizeSearchText([label, description, keywords].join(' ')).includes(query),
  );
  return (
    <>
      <TextField
        label={t('search')}
        hideLabel
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlatList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="textSecondary">{t('noMatches')}</Text>}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** A sheet for picking one of `options`. It closes on a pick. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  searchable = false,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  function renderOption(option: Option<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Row
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        label={option.label}
        strong={isSelected}
        description={option.description}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} color="primary" />}
        onPress={() => {
          props.onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  return (
    <Sheet scrollable={!searchable} {...props}>
      {searchable ? (
        <SearchableList options={options} renderOption={renderOption} />
      ) : (
        <RowGroup role="radiogroup">{options.map(renderOption)}</RowGroup>
      )}
    </Sheet>
  );
}
