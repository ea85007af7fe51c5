import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onToggle(): void;
}

/** A `ListRow` that is one checkbox of a multiple selection. */
export function CheckboxRow({ isChecked, onToggle, ...rowProps }: CheckboxRowProps): ReactNode {
  const { palette, hues } = useTheme();
  const checkbox = isChecked ? (
    <CheckSquareIcon size={26} color={hues.primary.color} weight="fill" />
  ) : (
    <SquareIcon size={26} color={palette.inputBorder} />
  );
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onToggle()}>
      <ListRow {...rowProps} trailing={checkbox} />
    </Touchable>
  );
}
