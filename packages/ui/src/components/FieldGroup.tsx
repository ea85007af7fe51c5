import type { PropsWithChildren, ReactNode } from 'react';

import type { Icon } from '../icons/icon-types';
import { IconBlob } from '../icons/IconBlob';
import type { Hue } from '../theme/colors';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface FieldGroupProps extends PropsWithChildren {
  title: string;
  icon: Icon;
  hue: Hue;
  /** An `IconButton` at the end of the heading. */
  action?: ReactNode;
}

/** A titled card that groups the related fields of a long form. */
export function FieldGroup({ title, icon, hue, action, children }: FieldGroupProps): ReactNode {
  return (
    <Card gap="lg">
      <Row gap="sm">
        <IconBlob icon={icon} hue={hue} size={32} />
        <Stack isFlexible>
          <Text variant="caption" role="heading" hue={hue}>
            {title}
          </Text>
        </Stack>
        {action}
      </Row>
      {children}
    </Card>
  );
}
