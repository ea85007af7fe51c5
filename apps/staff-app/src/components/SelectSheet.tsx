import {
  GroupItem,
  ListRow,
  Sheet,
  Stack,
  Text,
  Touchable,
  useTheme,
  type Option,
} from '@chalkline/ui';
import { FlashList } from '@shopify/flash-list';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement, ReactNode } from 'react';

import { MAX_ITEMS_WITHOUT_SEARCH, useListSearch } from './use-list-search';

export interface SelectOption extends Option<string> {
  detail?: string;
}

interface OptionListProps {
  options: readonly SelectOption[];
  selectedValue?: string;
  onSelect(value: string): void;
}

/** A sheet for choosing one option. A long list gets a search field. */
export function SelectSheet({
  title,
  onDismiss,
  ...listProps
}: OptionListProps & { title: string; onDismiss(): void }): ReactNode {
  const hasSearch = listProps.options.length > MAX_ITEMS_WITHOUT_SEARCH;
  return (
    <Sheet title={title} isFullHeight={hasSearch} onDismiss={onDismiss}>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList({ options, selectedValue, onSelect }: OptionListProps): ReactNode {
  const { color } = useTheme().hues.primary;
  const {
    matches = [],
    isSearching,
    searchField,
  } = useListSearch({
    items: options,
    label: 'Search',
    getSearchText: ({ label }) => label,
  });
  const emptyText = (
    <Text hue="neutral">{isSearching ? 'No matches.' : 'Nothing to choose yet.'}</Text>
  );

  function renderOption({ value, label, detail }: SelectOption, index: number): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <GroupItem key={value} isFirst={index === 0} isLast={index === matches.length - 1}>
        <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(value)}>
          <ListRow
            title={label}
            detail={detail}
            trailing={isSelected && <CheckCircleIcon size={24} color={color} weight="fill" />}
          />
        </Touchable>
      </GroupItem>
    );
  }

  if (!searchField) {
    return matches.length > 0 ? <Stack gap="none">{matches.map(renderOption)}</Stack> : emptyText;
  }
  return (
    <Stack isFlexible>
      {searchField}
      <FlashList
        data={matches}
        renderItem={({ item, index }) => renderOption(item, index)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyText}
      />
    </Stack>
  );
}
