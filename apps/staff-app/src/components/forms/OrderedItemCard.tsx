import { Card, IconButton, Row, Stack, Text, useConfirmation } from '@chalkline/ui';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { PropsWithChildren, ReactNode } from 'react';

interface OrderedItemCardProps extends PropsWithChildren {
  /** Such as "Question"; the card adds the item's number. */
  itemName: string;
  index: number;
  /** The result of react-hook-form's `useFieldArray`. */
  fieldArray: {
    fields: readonly unknown[];
    move(fromIndex: number, toIndex: number): void;
    remove(index: number): void;
  };
}

/** The fields of one item of a form's list, with buttons that move and remove it. */
export function OrderedItemCard({
  itemName,
  index,
  fieldArray,
  children,
}: OrderedItemCardProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const title = `${itemName} ${index + 1}`;
  const name = title.toLowerCase();

  function confirmRemoval(): void {
    requestConfirmation({
      title: `Remove ${name}?`,
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Remove',
      onConfirm: () => fieldArray.remove(index),
    });
  }

  return (
    <Card>
      <Row gap="xs">
        <Stack isFlexible>
          <Text variant="caption" hue="teaching" role="heading">
            {title}
          </Text>
        </Stack>
        <IconButton
          icon={ArrowUpIcon}
          accessibilityLabel={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => fieldArray.move(index, index - 1)}
        />
        <IconButton
          icon={ArrowDownIcon}
          accessibilityLabel={`Move ${name} down`}
          isDisabled={index === fieldArray.fields.length - 1}
          onPress={() => fieldArray.move(index, index + 1)}
        />
        <IconButton
          icon={TrashIcon}
          accessibilityLabel={`Remove ${name}`}
          onPress={confirmRemoval}
        />
      </Row>
      {children}
    </Card>
  );
}
