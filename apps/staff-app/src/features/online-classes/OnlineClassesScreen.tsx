import {
  parseSchoolTimestamp,
  useSchoolTime,
  type OnlineClassResponse,
} from '@chalkline/api-client';
import { useOnlineClasses } from '@chalkline/api-client/online-classes';
import { brandColors, Hero, Pill, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';

import { CourseworkListScreen } from '../../components/coursework/CourseworkListScreen';
import { useCourseworkFilter } from '../../components/coursework/use-coursework-filter';
import { formatRelativeDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { JoinButton } from './JoinButton';
import { formatClassTimes, getOnlineClassStatus, STATUS_PILLS } from './online-class-status';
import { OnlineClassRow } from './OnlineClassRow';

export function OnlineClassesScreen(): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  const filter = useCourseworkFilter(useScreenParams<'OnlineClasses'>()?.classId);
  const query = useOnlineClasses(filter.parameters);
  const liveClass = query.data?.find((item) => getOnlineClassStatus(item, now) === 'live');
  return (
    <CourseworkListScreen
      title="Online classes"
      icon={VideoCameraIcon}
      filter={filter}
      query={query}
      highlight={liveClass && <LiveClassHero onlineClass={liveClass} />}
      getSectionLabel={({ startsAt }) =>
        formatRelativeDate(parseSchoolTimestamp(startsAt).date, now.date)
      }
      renderRow={(onlineClass) => <OnlineClassRow onlineClass={onlineClass} />}
      emptyMessage="Share your own meeting link with a class."
      createLabel="Schedule a class"
      onCreate={(classId) => navigation.navigate('OnlineClassEditor', { classId })}
    />
  );
}

function LiveClassHero({ onlineClass }: { onlineClass: OnlineClassResponse }): ReactNode {
  const { title, className, meetingUrl } = onlineClass;
  return (
    <Hero>
      <Stack gap="xs" align="flex-start">
        <Pill {...STATUS_PILLS.live} hue="hero" />
        <Text variant="section" color={brandColors.onHero}>
          {title}
        </Text>
        <Text color={brandColors.onHero}>
          {joinDetails(className, formatClassTimes(onlineClass))}
        </Text>
      </Stack>
      {meetingUrl !== null && <JoinButton meetingUrl={meetingUrl} variant="heroPrimary" />}
    </Hero>
  );
}
