import type { PropsWithChildren, ReactNode } from 'react';

import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  errorMessage?: string;
}

/** Puts a label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="button">{label}</Text>
      {children}
      {errorMessage ? (
        <Text variant="detail" hue="error" role="alert">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="detail">{hint}</Text> : null}
    </Stack>
  );
}
