import {
  Button,
  SearchField,
  SegmentedControl,
  StateCard,
  type ButtonProps,
  type Icon,
} from '@chalkline/ui';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '../../formatting/details';
import { GroupedList, type GroupedListProps } from '../GroupedList';
import { NoClassesCard } from '../NoClassesCard';
import { NoMatchesCard } from '../NoMatchesCard';
import { PERIOD_OPTIONS, type Period } from '../periods';
import { Screen } from '../Screen';
import { MAX_ITEMS_WITHOUT_SEARCH } from '../use-list-search';
import { useTeachingClasses } from './coursework';
import type { CourseworkFilter } from './use-coursework-filter';

interface CourseworkListScreenProps<Item> extends Omit<
  GroupedListProps<Item>,
  'subject' | 'emptyState'
> {
  /** A plural noun, such as "Assignments". */
  title: string;
  icon: Icon;
  filter: CourseworkFilter;
  /** Shown between the filter and the rows. */
  highlight?: ReactNode;
  /** The prompt of an empty Upcoming list. */
  emptyMessage: string;
  createLabel: string;
  /** `classId` is set if the list covers exactly one class. */
  onCreate(classId: string | undefined): void;
}

/** A searchable list of upcoming or past records, of one class or of all of the user's classes. */
export function CourseworkListScreen<Item extends { id: string }>({
  title,
  icon,
  filter: { parameters, searchFieldProps, setPeriod },
  emptyMessage,
  createLabel,
  onCreate,
  header,
  highlight,
  ...listProps
}: CourseworkListScreenProps<Item>): ReactNode {
  const { classId, period, search } = parameters;
  const classes = useTeachingClasses(classId);
  const onlyClass = classes?.length === 1 ? classes[0] : undefined;
  const noun = title.toLowerCase();
  const itemCount = listProps.query.data?.length;
  const hasSearch =
    searchFieldProps.value !== '' || search !== '' || (itemCount ?? 0) > MAX_ITEMS_WITHOUT_SEARCH;
  const showsCreatePrompt = itemCount === 0 && period === 'upcoming' && !search;
  const createButton: ButtonProps | undefined = classes?.length
    ? {
        label: createLabel,
        icon: PlusIcon,
        hue: 'teaching',
        onPress: () => onCreate(onlyClass?.id),
      }
    : undefined;

  function renderEmptyState(): ReactElement {
    if (search) {
      return <NoMatchesCard />;
    }
    if (period === 'past') {
      return (
        <StateCard
          icon={icon}
          hue="neutral"
          title={`No past ${noun}`}
          message="They move here once their time is up."
        />
      );
    }
    if (!classId && classes?.length === 0) {
      return <NoClassesCard />;
    }
    return (
      <StateCard
        icon={icon}
        hue="teaching"
        title={`No upcoming ${noun}`}
        message={emptyMessage}
        action={createButton}
      />
    );
  }

  return (
    <Screen
      title={joinDetails(title, onlyClass?.name)}
      subtitle={classId || onlyClass ? undefined : 'All your classes'}
      footer={createButton && !showsCreatePrompt && <Button {...createButton} />}
    >
      <GroupedList
        {...listProps}
        subject={`the ${noun}`}
        emptyState={renderEmptyState()}
        header={
          <>
            {header}
            <SegmentedControl<Period>
              options={PERIOD_OPTIONS}
              value={period}
              onChange={setPeriod}
            />
            {hasSearch && <SearchField label={`Search ${noun}`} {...searchFieldProps} />}
            {highlight}
          </>
        }
      />
    </Screen>
  );
}
