import { FileSpreadsheet } from '@tamagui/lucide-icons/icons/FileSpreadsheet';

import { ListCard } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { SelectField } from '../../../components/forms/SelectField';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { formatCount } from '../../../domain/format';

const DATE_ORDER_OPTIONS = [
  { value: 'day_first', label: '3 April' },
  { value: 'month_first', label: '4 March' },
];

/** Names the source of an import, and lets the user change how it is read. */
export function ImportOptions({ source, rowCount, dateOrder, onChangeSource, onChangeDateOrder }) {
  const { sheets } = source;
  return (
    <>
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          title={source.name}
          subtitle={`${formatCount(rowCount, 'row')} found`}
          actionLabel="Change"
          onPress={() => onChangeSource(null)}
        />
      </ListCard>
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          hint={`This file has ${sheets.length} sheets. Import them one at a time.`}
          optionLabels={Object.fromEntries(sheets.map(({ name }) => [name, name]))}
          value={source.sheet.name}
          onChange={(sheetName) =>
            onChangeSource({ ...source, sheet: sheets.find(({ name }) => name === sheetName) })
          }
        />
      )}
      {dateOrder && (
        <Field
          label="A date like 03/04 means"
          error={
            dateOrder === 'mixed' &&
            'Your dates use both orders. Choose the main one, then fix the other rows.'
          }
        >
          <SegmentedControl
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={onChangeDateOrder}
          />
        </Field>
      )}
    </>
  );
}
