import type { ImportResponse } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import type { ImportOptions } from '@chalkline/api-client/spreadsheets';
import {
  Banner,
  Button,
  ChoicePills,
  IconBlob,
  ListGroup,
  ListRow,
  PickerField,
  Text,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';

import { SelectSheet } from '../../components/SelectSheet';
import { formatCount } from '../../formatting/counts';

const IGNORED_FIELD = { value: 'ignored', label: 'Not imported' };

interface OptionFieldsProps {
  report: ImportResponse;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

/** How a file is read: its sheet, the matching of its columns and, if it names none, its class. */
export function ImportOptionFields(props: OptionFieldsProps): ReactNode {
  const { report, onChange } = props;
  return (
    <>
      {report.sheetNames.length > 1 && (
        <ChoicePills
          options={report.sheetNames.map((label, value) => ({ label, value }))}
          selectedValues={[report.sheetIndex]}
          onPress={(sheetIndex) => onChange({ sheetIndex })}
        />
      )}
      {report.matchingError && (
        <Banner hue="warning" icon={WarningCircleIcon} message={report.matchingError} />
      )}
      <ColumnMatching {...props} />
      {report.needsClass && <ClassField {...props} />}
    </>
  );
}

function ColumnMatching({ report, options, onChange }: OptionFieldsProps): ReactNode {
  const { columns, availableFields, headerRow, matchingError } = report;
  const [isExpanded, setIsExpanded] = useState(matchingError !== null);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fields = options.fields ?? columns.map(({ field }) => field);
  const fieldOptions = [
    IGNORED_FIELD,
    ...availableFields.map(({ key, label }) => ({ value: key, label })),
  ];
  const matchedCount = fields.filter((field) => field !== IGNORED_FIELD.value).length;
  const getHeading = (index: number): string => columns[index]?.heading || `Column ${index + 1}`;

  function selectField(selectedField: string): void {
    // A field belongs to one column, so the column that had it gives it up.
    const otherFields = fields.map((field) =>
      field === selectedField ? IGNORED_FIELD.value : field,
    );
    onChange({
      ...options,
      fields: otherFields.map((field, index) => (index === editedIndex ? selectedField : field)),
    });
    setEditedIndex(null);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={`${matchedCount} of ${formatCount(columns.length, 'column')} matched`}
          detail={`Headings found in row ${headerRow}`}
          leading={<IconBlob icon={ColumnsIcon} hue="primary" />}
          trailing={
            <Text variant="button" hue="primary">
              {isExpanded ? 'Hide' : 'Check'}
            </Text>
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          fields.map((field, index) => (
            <ListRow
              key={index}
              title={getHeading(index)}
              detail={fieldOptions.find(({ value }) => value === field)?.label}
              onPress={() => setEditedIndex(index)}
            />
          ))}
      </ListGroup>
      {editedIndex !== null && (
        <SelectSheet
          title={`What is in “${getHeading(editedIndex)}”?`}
          options={fieldOptions}
          selectedValue={fields[editedIndex]}
          onSelect={selectField}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

function ClassField({ options, onChange }: OptionFieldsProps): ReactNode {
  const navigation = useNavigation();
  const classOptions = useClasses().data?.map(({ id, name }) => ({ value: id, label: name }));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Class"
        hint="This file has no class column, so all its rows go into one class."
        valueText={classOptions?.find(({ value }) => value === options.classId)?.label}
        onPress={() => setIsOpen(true)}
      />
      {classOptions?.length === 0 && (
        <Button
          label="Create a class"
          variant="tonal"
          onPress={() => navigation.navigate('ClassEditor')}
        />
      )}
      {isOpen && (
        <SelectSheet
          title="Class"
          options={classOptions ?? []}
          selectedValue={options.classId ?? undefined}
          onDismiss={() => setIsOpen(false)}
          onSelect={(classId) => {
            setIsOpen(false);
            onChange({ ...options, classId });
          }}
        />
      )}
    </>
  );
}
