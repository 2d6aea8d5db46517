import {type ReactElement, type ReactNode, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {AppText, Caption} from './AppText';
import {Button} from './Button';
import {Divider, Stack} from './Layout';
import {SearchInput} from './SearchInput';
import {SelectionMark} from './SelectionMark';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';
import {matchesSearch} from '../utils/textSearch';

const MIN_SEARCHABLE_OPTION_COUNT = 16;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Hidden text that a search also matches. */
  keywords?: string;
}

export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({value, label: labels[value]}));
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
}

export function OptionRow({option, isSelected, isMultiple, onPress}: OptionRowProps): ReactElement {
  const role = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={role}
      aria-label={option.label}
      accessibilityHint={option.description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      <SelectionMark shape={role} isSelected={isSelected} />
      <Stack isFlexible>
        <AppText weight={isSelected ? 'semibold' : 'regular'}>{option.label}</AppText>
        {option.description !== undefined && <Caption>{option.description}</Caption>}
      </Stack>
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Keeps the sheet open after a tap, and adds a Done button. */
  isMultiple?: boolean;
  /** Shown above the options. */
  header?: ReactNode;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactElement {
  const {title, options, selectedValues, isMultiple, onSelect, onClose} = props;
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectOption(value: Value): void {
    onSelect(value);
    if (!isMultiple) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && <SearchInput value={query} onChange={setQuery} placeholder="Search" />}
      <FlatList
        data={options.filter(({label, keywords = ''}) =>
          matchesSearch(`${label} ${keywords}`, query),
        )}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<>{props.header}</>}
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.empty}>
            {query ? `Nothing matches “${query}”.` : 'Nothing to choose from yet.'}
          </AppText>
        }
        renderItem={({item}) => (
          <OptionRow
            option={item}
            isSelected={selectedValues.includes(item.value)}
            isMultiple={isMultiple}
            onPress={() => selectOption(item.value)}
          />
        )}
      />
      {isMultiple && <Button label="Done" onPress={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10},
  empty: {paddingVertical: 24, textAlign: 'center'},
});
