import {
  brandColors,
  Button,
  ENTRANCE_DURATION_MS,
  Hero,
  Row,
  StatTile,
  Text,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { LockedCard } from '../../components/LockedCard';
import { useHasPlus } from '../../components/PlusGate';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Confetti } from './awards/Confetti';
import { Medal } from './awards/Medal';
import { useScreenCourse } from './use-screen-course';

export function CourseCompleteScreen(): ReactNode {
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const query = useScreenCourse();
  const certificateId = hasPlus ? query.data?.certificateId : undefined;

  return (
    <Screen
      title="Course complete"
      footer={
        certificateId ? (
          <Button
            label="View certificate"
            icon={CertificateIcon}
            hue="teaching"
            onPress={() => navigation.navigate('Certificate', { id: certificateId })}
          />
        ) : null
      }
    >
      <QueryContent query={query} subject="your result">
        {({ course, progress }) => (
          <ScrollContent>
            <Hero align="center">
              <Confetti />
              <Animated.View entering={ZoomIn.duration(2 * ENTRANCE_DURATION_MS)}>
                <Medal icon={TrophyIcon} size={168} />
              </Animated.View>
              <Text variant="title" color={brandColors.onHero} align="center">
                Well done!
              </Text>
              <Text color={brandColors.onHero} align="center">
                You completed “{course.title}”.
              </Text>
            </Hero>
            <Row gap="sm">
              <StatTile
                hue="teaching"
                label="Lessons read"
                value={progress.completedLessonIds.length}
              />
              <StatTile hue="success" label="Best quiz score" value={`${progress.quizScore}%`} />
            </Row>
            {!hasPlus && <LockedCard featureName="Certificates" />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
