import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconBlob } from '../icons/IconBlob';
import type { Icon } from '../icons/icon-types';
import type { Hue } from '../theme/colors';
import { spacing } from '../theme/spacing';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

interface StateCardProps {
  icon: Icon;
  hue: Hue;
  title: string;
  /** One line that says what to do next. */
  message: string;
  action?: ButtonProps;
}

/** An empty, error or locked state. */
export function StateCard({ icon, hue, title, message, action }: StateCardProps): ReactNode {
  return (
    <Card align="center" style={styles.card}>
      <IconBlob icon={icon} hue={hue} size={68} />
      <Stack gap="xs">
        <Text variant="section" role="heading" align="center">
          {title}
        </Text>
        <Text hue="neutral" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xl },
});
