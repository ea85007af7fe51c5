import { useIsOffline, type Plan } from '@chalkline/api-client';
import {
  Banner,
  brandColors,
  Button,
  Hero,
  IconBlob,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Text,
} from '@chalkline/ui';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { ExamIcon } from 'phosphor-react-native/src/icons/Exam';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useBilling } from './use-billing';

const PLAN_TEXTS: Record<Plan, { name: string; description: string }> = {
  free: { name: 'Free', description: 'Buses, attendance, teaching, chat and staff courses.' },
  plus: { name: 'Chalkline Plus', description: 'Every feature is unlocked for all your staff.' },
};
const PLUS_FEATURES = [
  {
    icon: ExamIcon,
    title: 'Electronic exams',
    detail: 'Set questions and get them marked automatically',
  },
  {
    icon: VideoCameraIcon,
    title: 'Online classes',
    detail: 'Schedule sessions that open with one tap',
  },
  {
    icon: CertificateIcon,
    title: 'Certificates and badges',
    detail: 'Including those your staff have already earned',
  },
];

export function SubscriptionScreen(): ReactNode {
  const { statusQuery, runningAction, runStoreAction } = useBilling();
  const isOffline = useIsOffline();
  const canUpgrade = statusQuery.data?.plan === 'free' && statusQuery.data.isStoreAvailable;

  return (
    <Screen
      title="Subscription"
      footer={
        canUpgrade && (
          <>
            <Button
              label="Upgrade to Plus"
              icon={SparkleIcon}
              isLoading={runningAction === 'purchase'}
              isDisabled={isOffline || runningAction === 'restore'}
              onPress={() => runStoreAction('purchase')}
            />
            <Button
              label="Restore a purchase"
              variant="text"
              size="small"
              isLoading={runningAction === 'restore'}
              isDisabled={isOffline || runningAction === 'purchase'}
              onPress={() => runStoreAction('restore')}
            />
          </>
        )
      }
    >
      <QueryContent query={statusQuery} subject="your subscription">
        {({ plan, isStoreAvailable }) => (
          <ScrollContent onRefresh={statusQuery.refetch}>
            <Hero gap="xs" align="flex-start">
              <Pill hue="hero" label="Your plan" />
              <Text variant="title" color={brandColors.onHero}>
                {PLAN_TEXTS[plan].name}
              </Text>
              <Text color={brandColors.onHero}>{PLAN_TEXTS[plan].description}</Text>
            </Hero>
            {plan === 'free' && !isStoreAvailable && (
              <Banner
                hue="primary"
                icon={InfoIcon}
                message="Plus can’t be bought in this app. Ask whoever runs your school’s Chalkline server to switch it on."
              />
            )}
            <SectionLabel label={plan === 'plus' ? 'Included with Plus' : 'What Plus unlocks'} />
            <ListGroup>
              {PLUS_FEATURES.map(({ icon, title, detail }) => (
                <ListRow
                  key={title}
                  title={title}
                  detail={detail}
                  leading={<IconBlob icon={icon} hue="teaching" />}
                />
              ))}
            </ListGroup>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
