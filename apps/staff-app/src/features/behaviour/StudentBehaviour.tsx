import type { StudentSummaryResponse } from '@chalkline/api-client';
import { useStudentBehaviour } from '@chalkline/api-client/behaviour';
import { Button, Pill, Row, StateCard, StatTile, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { formatCount } from '../../formatting/counts';
import { KIND_STYLES, KINDS } from './behaviour-kinds';
import { BehaviourEntryCard } from './BehaviourEntryCard';

const PAGE_SIZE = 15;

interface StudentProps {
  student: StudentSummaryResponse;
}

/** The number of positive entries minus the number of negative ones. */
export function BehaviourBalanceTile({ student }: StudentProps): ReactNode {
  const totals = useStudentBehaviour(student).data?.totals;
  const balance = totals ? totals.positive - totals.negative : 0;
  const balanceText = balance > 0 ? `+${balance}` : String(balance);
  return (
    <StatTile
      isCompact
      hue={balance < 0 ? 'error' : 'success'}
      label="Behaviour"
      value={totals ? balanceText : '–'}
    />
  );
}

/** A student's totals and entries, newest first. */
export function BehaviourSection({ student }: StudentProps): ReactNode {
  const query = useStudentBehaviour(student);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!query.data) {
    return <QueryPlaceholder query={query} subject="behaviour notes" rowCount={3} />;
  }
  const { entries, totals } = query.data;
  const totalCount = totals.positive + totals.negative;
  if (totalCount === 0) {
    return (
      <StateCard
        icon={SmileyIcon}
        hue="success"
        title="No behaviour notes yet"
        message="Note what went well, or what needs work."
      />
    );
  }
  return (
    <>
      <Row gap="sm" wraps>
        {KINDS.map((kind) => {
          const { label, hue, icon } = KIND_STYLES[kind];
          return (
            <Pill
              key={kind}
              hue={hue}
              icon={icon}
              label={`${totals[kind]} ${label.toLowerCase()}`}
            />
          );
        })}
      </Row>
      {entries.slice(0, visibleCount).map((entry) => (
        <BehaviourEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {totalCount > entries.length && (
        <Text variant="detail" align="center">
          {`${formatCount(totalCount - entries.length, 'older note')} will load when you’re online.`}
        </Text>
      )}
    </>
  );
}

export function AddBehaviourButton({ student }: StudentProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Add behaviour note"
      icon={PlusIcon}
      hue="teaching"
      onPress={() => navigation.navigate('BehaviourEditor', { studentId: student.id })}
    />
  );
}
