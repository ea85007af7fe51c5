import {
  getErrorBody,
  useIsOffline,
  useSubmitWrite,
  type NoticeCategory,
  type NotifPrefs,
} from '@chalkline/api-client';
import { updateNotificationSettingsWrite, useNotifPrefs } from '@chalkline/api-client/notices';
import { Banner, IconBlob, ListGroup, SectionLabel, SwitchRow, useToast } from '@chalkline/ui';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { useRef, type ReactNode } from 'react';

import { useAdapters } from '../../adapters';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { NOTICE_CATEGORY_LABELS } from '../../formatting/notice-categories';
import { CATEGORY_ICONS } from './categories';
import { QuietHours } from './QuietHours';
import { useNotificationPermission } from './use-notifications';

const TOGGLES: readonly { category: NoticeCategory; detail: string }[] = [
  { category: 'chat', detail: 'New messages' },
  { category: 'route', detail: 'Buses and student safety' },
  { category: 'approvals', detail: 'Requests and decisions' },
  { category: 'reminders', detail: 'What’s due, and new duties' },
  { category: 'academic', detail: 'Classes, exams and courses' },
];

/** Each change is saved at once. */
export function NotificationSettingsScreen(): ReactNode {
  return (
    <Screen title="Notification Settings">
      <QueryContent query={useNotifPrefs()} subject="your settings">
        {(preferences) => <SettingsContent preferences={preferences} />}
      </QueryContent>
    </Screen>
  );
}

function SettingsContent({ preferences }: { preferences: NotifPrefs }): ReactNode {
  const { openSettings } = useAdapters();
  const permission = useNotificationPermission();
  const updateSettings = useSubmitWrite(updateNotificationSettingsWrite);
  const showToast = useToast();
  const isOffline = useIsOffline();
  // `preferences` includes a change only after a later render, which a second tap can precede.
  const requestedChangesRef = useRef<Partial<NotifPrefs>>({});

  function saveChanges(changes: Partial<NotifPrefs>): void {
    requestedChangesRef.current = { ...requestedChangesRef.current, ...changes };
    const notifPrefs = { ...preferences, ...requestedChangesRef.current };
    const summary = { title: 'Notification Settings', detail: formatPreferences(notifPrefs) };
    updateSettings({ body: { notifPrefs } }, summary).catch((error: unknown) => {
      requestedChangesRef.current = {};
      showToast(getErrorBody(error).message);
    });
  }

  return (
    <ScrollContent>
      {permission && permission !== 'granted' && (
        <Banner
          hue="warning"
          icon={BellSlashIcon}
          message="This phone blocks Chalkline’s notifications. Tap to allow them in your phone’s settings."
          onPress={() => void openSettings()}
        />
      )}
      <SectionLabel label="Alert me about" />
      <ListGroup>
        {TOGGLES.map(({ category, detail }) => (
          <SwitchRow
            key={category}
            title={NOTICE_CATEGORY_LABELS[category]}
            detail={detail}
            leading={<IconBlob {...CATEGORY_ICONS[category]} />}
            value={preferences[category]}
            isDisabled={isOffline}
            onChange={(isEnabled) => saveChanges({ [category]: isEnabled })}
          />
        ))}
      </ListGroup>
      <QuietHours preferences={preferences} isDisabled={isOffline} onChange={saveChanges} />
    </ScrollContent>
  );
}

function formatPreferences(preferences: NotifPrefs): string {
  const { quietFrom, quietTo } = preferences;
  return joinDetails(
    ...TOGGLES.map(
      ({ category }) =>
        `${NOTICE_CATEGORY_LABELS[category]} ${preferences[category] ? 'on' : 'off'}`,
    ),
    quietFrom ? `Quiet ${quietFrom}–${quietTo}` : 'No quiet hours',
  );
}
