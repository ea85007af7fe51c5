import { getErrorBody, getErrorStatus, useIsOffline } from '@chalkline/api-client';
import {
  applyImport,
  useImportPreview,
  type ImportOptions,
} from '@chalkline/api-client/spreadsheets';
import { Banner, Button, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatCount } from '../../formatting/counts';
import { useScreenParams } from '../../navigation/screen-definition';
import { ImportOptionFields } from './ImportOptionFields';
import { ImportReport } from './ImportReport';

const NEXT_STEPS = {
  staff: 'New staff can sign in once you give them a temporary password in Staff.',
  students: 'They are in their classes now.',
  timetable: 'The lessons are on everyone’s timetable now.',
};

/** Previews a file, and shows the result once the admin has confirmed it. */
export function ImportPreviewScreen(): ReactNode {
  const navigation = useNavigation();
  const { kind, file } = useScreenParams<'ImportPreview'>();
  const isOffline = useIsOffline();
  const [options, setOptions] = useState<ImportOptions>({});
  const preview = useImportPreview({ kind, file, options });
  const { data: result, error, isPending, mutate } = useMutation({ mutationFn: applyImport });
  const counts = (result ?? preview.data)?.counts;
  const changeCount = counts ? counts.created + counts.updated : 0;

  if (result) {
    return (
      <Screen
        title="Import finished"
        subtitle={file.name}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      >
        <ImportReport report={result}>
          <StateCard
            icon={CheckCircleIcon}
            hue="success"
            title={`${formatCount(changeCount, 'row')} imported`}
            message={NEXT_STEPS[kind]}
          />
        </ImportReport>
      </Screen>
    );
  }
  if (getErrorStatus(preview.error) === 422) {
    return (
      <Screen title="Check the import" subtitle={file.name}>
        <ScrollContent>
          <StateCard
            icon={FileXIcon}
            hue="error"
            title="Can’t import this file"
            message={getErrorBody(preview.error).message}
            action={{ label: 'Choose another file', onPress: navigation.goBack }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      title="Check the import"
      subtitle={file.name}
      footer={
        <>
          {error && (
            <Banner hue="error" icon={WarningCircleIcon} message={getErrorBody(error).message} />
          )}
          <Button
            label={
              changeCount > 0 ? `Import ${formatCount(changeCount, 'row')}` : 'Nothing to import'
            }
            isLoading={isPending}
            isDisabled={changeCount === 0 || preview.isFetching || isOffline}
            onPress={() => mutate({ kind, file, options })}
          />
        </>
      }
    >
      <QueryContent query={preview} subject="the preview">
        {(report) => (
          <ImportReport report={report}>
            <ImportOptionFields report={report} options={options} onChange={setOptions} />
          </ImportReport>
        )}
      </QueryContent>
    </Screen>
  );
}
