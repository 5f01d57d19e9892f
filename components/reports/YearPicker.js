import { listPickerYears } from '../../services/history/calendar';
import { Dialog } from '../common/Dialog';
import { TextButton } from '../common/TextButton';
import { PickerGrid } from '../history/PickerGrid';
import { PickerOption } from '../history/PickerOption';

/** Years are strings, 'YYYY'. */
export const YearPicker = ({
  selectedYear,
  maxYear,
  firstVisitDate,
  onSelect,
  onClose,
}) => (
  <Dialog title="Go to a year" onClose={onClose}>
    <PickerGrid>
      {listPickerYears(maxYear, firstVisitDate)
        .map(String)
        .map(year => (
          <PickerOption
            key={year}
            title={year}
            label={year}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
    </PickerGrid>
    <TextButton title="Cancel" onPress={onClose} />
  </Dialog>
);
