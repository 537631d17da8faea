import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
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

export interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
}

export type OptionValue = string | number | null;

interface OptionRowProps<Value> extends Omit<OptionListProps<Value>, 'options'> {
  option: Option<Value>;
}

function OptionRow<Value>({ option, value, onSelect }: OptionRowProps<Value>): ReactNode {
  const isSelected = option.value === value;
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      label={option.label}
      strong={isSelected}
      description={option.description}
      leading={option.leading}
      trailing={isSelected && <Icon icon={Check} color="primary" />}
      onPress={() => onSelect(option.value)}
    />
  );
}

/** A short list of exclusive options. */
export function OptionList<Value extends OptionValue>({
  options,
  ...props
}: OptionListProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup">
      {options.map((option) => (
        <OptionRow key={option.value} option={option} {...props} />
      ))}
    </RowGroup>
  );
}

/** Folds letter case, full-width forms and Latin accents, so that "sao" finds "São Paulo". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** A long, virtualised list of exclusive options under a search field. */
export function SearchableOptionList<Value extends OptionValue>({
  options,
  ...props
}: OptionListProps<Value>): ReactNode {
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
        renderItem={({ item }) => <OptionRow option={item} {...props} />}
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="textSecondary">{t('noMatches')}</Text>}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
