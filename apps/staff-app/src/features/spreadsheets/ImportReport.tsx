import type { ImportResponse, ImportRowResponse, RowOutcome } from '@chalkline/api-client';
import { Banner, ListRow, Row, StatTile, type Hue } from '@chalkline/ui';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';

const MAX_LISTED_CLASS_COUNT = 40;
const OUTCOMES: readonly { outcome: RowOutcome; label: string; hue: Hue }[] = [
  { outcome: 'refused', label: 'Left out', hue: 'error' },
  { outcome: 'created', label: 'New', hue: 'success' },
  { outcome: 'updated', label: 'Updated', hue: 'transport' },
  { outcome: 'unchanged', label: 'Same', hue: 'neutral' },
];

/** The counts and rows of a preview or a result, below `children`. Refused rows come first. */
export function ImportReport({
  report,
  children,
}: PropsWithChildren<{ report: ImportResponse }>): ReactNode {
  const { rows, counts, newClassNames } = report;
  const items = useMemo(
    () =>
      OUTCOMES.flatMap(({ outcome, label }) =>
        rows
          .filter((row) => row.outcome === outcome)
          .map((row) => ({ ...row, label, id: `${row.row}` })),
      ),
    [rows],
  );

  return (
    <GroupedList
      query={{ data: items, error: null, refetch: async () => undefined }}
      subject="the rows"
      getSectionLabel={({ label }) => label}
      renderRow={(row) => <ReportRow {...row} />}
      header={
        <>
          {children}
          <Row gap="sm">
            {OUTCOMES.map(({ outcome, label, hue }) => (
              <StatTile
                key={outcome}
                isCompact
                label={label}
                value={counts[outcome]}
                hue={counts[outcome] > 0 ? hue : 'neutral'}
              />
            ))}
          </Row>
          {newClassNames.length > 0 && (
            <Banner
              hue="teaching"
              icon={ChalkboardTeacherIcon}
              message={`${formatCount(newClassNames.length, 'new class', 'new classes')}, with you as homeroom teacher for now: ${newClassNames.slice(0, MAX_LISTED_CLASS_COUNT).join(', ')}`}
            />
          )}
        </>
      }
    />
  );
}

function ReportRow({ row, outcome, column, message }: ImportRowResponse): ReactNode {
  const position = joinDetails(`Row ${row}`, column);
  return outcome === 'refused' ? (
    <ListRow title={position} detail={message} />
  ) : (
    <ListRow title={message} detail={position} />
  );
}
