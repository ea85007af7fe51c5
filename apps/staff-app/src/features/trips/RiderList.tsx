import { refetchActiveQueries, type TripResponse } from '@chalkline/api-client';
import type { RiderStatus } from '@chalkline/api-client/trips';
import { spacing, Stack } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListContent } from '../../components/ListContent';
import { RiderRow } from './RiderRow';
import { SectionHeader } from './SectionHeader';
import { hasRemainingMarks, type TripSection } from './trip-sections';
import type { TripActions } from './use-trip-actions';

/** A section's header if `status` is undefined, else one of its rows. */
interface ListItem {
  section: TripSection;
  status?: RiderStatus;
}

interface RiderListProps {
  sections: readonly TripSection[];
  trip: TripResponse;
  /** Shows each rider's mark without the controls that change it. */
  isReadOnly: boolean;
  absentRiderIds?: readonly string[];
  actions: TripActions;
  header: ReactNode;
  footer: ReactNode;
}

/** The sections of a trip as one virtualised list. */
export function RiderList({
  sections,
  trip,
  isReadOnly,
  absentRiderIds = [],
  actions,
  header,
  footer,
}: RiderListProps): ReactNode {
  const writableMode = trip.status === 'active' ? 'controls' : 'name';
  const currentSection = trip.status === 'ended' ? undefined : sections.find(hasRemainingMarks);
  const items = sections.flatMap((section): ListItem[] => [
    { section },
    ...section.statuses.map((status) => ({ section, status })),
  ]);

  return (
    <ListContent
      data={items}
      keyExtractor={({ section, status }) => `${section.key}/${status?.rider.studentId}`}
      getItemType={({ status }) => (status ? 'rider' : 'header')}
      renderItem={({ item: { section, status } }) =>
        status ? (
          <RiderRow
            status={status}
            mode={isReadOnly ? 'mark' : writableMode}
            mainKind={section.purpose === 'board' ? 'boarded' : 'dropped'}
            isAbsentFromSchool={absentRiderIds.includes(status.rider.studentId)}
            isLast={status === section.statuses.at(-1)}
            actions={actions}
          />
        ) : (
          <SectionHeader
            tripId={trip.id}
            section={section}
            isCurrent={section === currentSection}
            onMark={actions.markRider}
          />
        )
      }
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListFooterComponent={<Stack style={styles.footer}>{footer}</Stack>}
      onRefresh={refetchActiveQueries}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
