import { useRecords } from '../../stores/recordHooks';
import type { Choice } from '../common/ChoiceChips';

export function useLabelChoices(): Choice<string>[] {
  return useRecords('label')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
