import { Button, IconBlob, ListGroup, ListRow, Sheet } from '@chalkline/ui';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';

interface LocationSheetProps {
  declineLabel: string;
  onAccept(): void;
  onDecline?(): void;
  /** Runs however the sheet is left. */
  onClose(): void;
}

/** Explains location sharing before the phone's own permission prompt. */
export function LocationSheet({
  declineLabel,
  onAccept,
  onDecline,
  onClose,
}: LocationSheetProps): ReactNode {
  function closeSheet(callback: (() => void) | undefined): void {
    onClose();
    callback?.();
  }

  return (
    <Sheet
      title="Share the bus’s location"
      message="Your phone will ask next. Allow it while using the app."
      icon={MapPinIcon}
      hue="transport"
      onDismiss={onClose}
      footer={
        <>
          <Button
            label="Continue"
            hue="transport"
            size="large"
            onPress={() => closeSheet(onAccept)}
          />
          <Button
            label={declineLabel}
            variant="tonal"
            hue="neutral"
            onPress={() => closeSheet(onDecline)}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          title="Only during a route"
          detail="From Start to End, even with the screen locked."
          leading={<IconBlob icon={FlagCheckeredIcon} hue="success" />}
        />
        <ListRow
          title="Only for your school"
          detail="Administrators see where the bus is now."
          leading={<IconBlob icon={EyeIcon} hue="primary" />}
        />
      </ListGroup>
    </Sheet>
  );
}
