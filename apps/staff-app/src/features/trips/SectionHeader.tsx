import {
  Button,
  GroupItem,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  useConfirmation,
  useTheme,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../formatting/counts';
import { SCHOOL_SECTION_KEY, type TripSection } from './trip-sections';
import { filterByState } from './trip-text';
import type { TripActions } from './use-trip-actions';

interface SectionHeaderProps {
  tripId: string;
  section: TripSection;
  isCurrent: boolean;
  onMark: TripActions['markRider'];
}

/** The top of a section's card. A stop opens Stop Detail; the morning's School offers "Drop all". */
export function SectionHeader({
  tripId,
  section,
  isCurrent,
  onMark,
}: SectionHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { palette, hues } = useTheme();
  const requestConfirmation = useConfirmation();
  const hue = isCurrent ? 'transport' : 'neutral';
  const backgroundColor = hues[hue].tint;
  const isEmpty = section.statuses.length === 0;
  const isSchool = section.key === SCHOOL_SECTION_KEY;
  const isSchoolDropOff = isSchool && section.purpose === 'drop';
  const boardedStatuses = filterByState(section.statuses, 'boarded');

  function confirmDropAll(): void {
    requestConfirmation({
      title: `Drop ${formatCount(boardedStatuses.length, 'student')} at school?`,
      message: 'Confirm once everyone has left the bus.',
      icon: BuildingsIcon,
      hue: 'transport',
      confirmLabel: 'Drop all',
      onConfirm: () => boardedStatuses.forEach(({ rider }) => onMark(rider, 'dropped')),
    });
  }

  const content = (
    <Row style={[styles.header, { backgroundColor }]}>
      <Stack gap="none" isFlexible>
        <Text variant="caption" hue={hue}>
          {section.caption}
        </Text>
        <Text variant="section" role="heading">
          {section.title}
        </Text>
        {section.stop?.notes ? <Text variant="detail">{section.stop.notes}</Text> : null}
        {isEmpty && (
          <Text variant="detail">
            {isSchoolDropOff ? 'Students appear here once they board.' : 'No students here.'}
          </Text>
        )}
      </Stack>
      {isSchoolDropOff && boardedStatuses.length > 0 && (
        <Button label="Drop all" hue="transport" size="large" onPress={confirmDropAll} />
      )}
      {!isSchool && <CaretRightIcon size={16} color={palette.text} weight="bold" />}
    </Row>
  );

  return (
    <View style={styles.container}>
      <GroupItem isFirst isLast={isEmpty}>
        {isSchool ? (
          content
        ) : (
          <Touchable
            onPress={() => navigation.navigate('StopDetail', { tripId, sectionKey: section.key })}
          >
            {content}
          </Touchable>
        )}
      </GroupItem>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.md },
});
