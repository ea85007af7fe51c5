import { useSchoolTime } from '@chalkline/api-client';
import type { LiveBus } from '@chalkline/api-client/trips';
import { IconBlob, Pill, Touchable } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import type { ReactNode } from 'react';

import { formatInlineDate } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/details';
import { SIGNAL_STYLES } from '../signal-styles';
import { formatLastUpdate } from './bus-text';
import { StatusRow } from './StatusRow';

/** An active trip, which a press opens. */
export function LiveBusRow({ bus }: { bus: LiveBus }): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const signalStyle = SIGNAL_STYLES[bus.signal.status];
  const hue = bus.signal.status === 'live' ? 'transport' : signalStyle.hue;

  return (
    <Touchable onPress={() => navigation.navigate('Trip', { id: bus.id })}>
      <StatusRow
        leading={<IconBlob icon={BusIcon} hue={hue} />}
        title={bus.routeName}
        status={<Pill {...signalStyle} />}
        detail={joinDetails(`${bus.counts.boarded} on board`, formatLastUpdate(bus))}
        warning={bus.date !== today && `Started ${formatInlineDate(bus.date, today)}, not ended`}
      />
    </Touchable>
  );
}
