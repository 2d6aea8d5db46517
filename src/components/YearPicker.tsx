import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactElement, useState} from 'react';

import {OptionSheet} from './OptionSheet';
import {PillButton} from './PillButton';
import {getCurrentYear} from '../utils/timeFormat';

interface YearPickerProps {
  year: number;
  /** The earliest year with data. The picker always offers last year too. */
  firstYear: number | null;
  onChange: (year: number) => void;
  isOnHeader?: boolean;
}

export function YearPicker({year, firstYear, onChange, isOnHeader}: YearPickerProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const currentYear = getCurrentYear();
  const earliestYear = Math.min(firstYear ?? year, year, currentYear - 1);
  const years = Array.from(
    {length: currentYear - earliestYear + 1},
    (_, index) => currentYear - index,
  );
  return (
    <>
      <PillButton
        label={String(year)}
        accessibilityLabel={`Year ${year}`}
        trailingIcon={ChevronDown}
        color="text"
        isOnHeader={isOnHeader}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Reporting year"
          options={years.map(value => ({value, label: String(value)}))}
          selectedValues={[year]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
