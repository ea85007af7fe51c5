import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A `ListRow` with a switch. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
        />
      }
    />
  );
}
