import type { SignalStatus } from '@chalkline/api-client/trips';
import type { Hue, Icon } from '@chalkline/ui';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

export const SIGNAL_STYLES: Record<SignalStatus, { label: string; hue: Hue; icon: Icon }> = {
  live: { label: 'Live', hue: 'success', icon: BroadcastIcon },
  stale: { label: 'Stale', hue: 'error', icon: WarningIcon },
  locationOff: { label: 'Location off', hue: 'warning', icon: GpsSlashIcon },
  unknown: { label: 'Last known', hue: 'neutral', icon: ClockIcon },
};
