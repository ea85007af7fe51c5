import { useSchoolTime, type SafetyAlertResponse } from '@chalkline/api-client';
import { useSafetyAlerts } from '@chalkline/api-client/safety-alerts';
import { Banner, Button, Card, IconBlob, Pill, Row, Stack, Text, useTheme } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import { formatRelativeDate } from '../../formatting/dates';

/** The school's open alerts or, with `studentId`, one student's. Only the office sees any. */
export function SafetyAlertCards({ studentId }: { studentId?: string }): ReactNode {
  const { data: alerts, error, refetch, hasNextPage, fetchNextPage } = useSafetyAlerts(studentId);
  if (!alerts && error) {
    return (
      <Banner
        hue="neutral"
        icon={CloudWarningIcon}
        message="Couldn’t check for safety alerts. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <>
      {alerts?.map((alert) =>
        alert.resolvedAt ? (
          <Banner
            key={alert.id}
            hue="success"
            icon={ShieldCheckIcon}
            message={`Alert resolved: ${alert.resolutionNote}`}
          />
        ) : (
          <AlertCard key={alert.id} alert={alert} linksToStudent={!studentId} />
        ),
      )}
      {hasNextPage && (
        <Button label="Show more alerts" variant="text" hue="error" onPress={fetchNextPage} />
      )}
    </>
  );
}

function AlertCard({
  alert,
  linksToStudent,
}: {
  alert: SafetyAlertResponse;
  linksToStudent: boolean;
}): ReactNode {
  const { id, title, description, date, studentId } = alert;
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  return (
    <Card style={{ borderColor: useTheme().hues.error.color }}>
      <Row>
        <IconBlob icon={WarningIcon} hue="error" size={52} />
        <Stack gap="xs" align="flex-start" isFlexible>
          <Pill
            hue="error"
            label={date === today ? 'Check now' : `${formatRelativeDate(date, today)} · unresolved`}
          />
          <Text variant="section" role="heading">
            {title}
          </Text>
        </Stack>
      </Row>
      <Text hue="neutral">{description}</Text>
      <Row gap="sm">
        {linksToStudent && (
          <Stack isFlexible>
            <Button
              label="Open student"
              hue="error"
              onPress={() => navigation.navigate('Student', { id: studentId })}
            />
          </Stack>
        )}
        <Stack isFlexible={!linksToStudent}>
          <Button
            label="Resolve"
            variant="tonal"
            hue="neutral"
            onPress={() => navigation.navigate('ResolveAlert', { id, title })}
          />
        </Stack>
      </Row>
    </Card>
  );
}
