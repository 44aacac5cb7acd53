import type { ReactElement } from 'react';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

const FOLLOW_UP_PROMPTS = ['Another one', 'Something warmer', 'Dressier', 'More casual'];
const OPENING_PROMPTS = [
  'Something for a date',
  'What should I buy?',
  'My trends',
  'What am I neglecting?',
  'Work outfit for tomorrow',
];

type Props = { hasOutfitToRefine: boolean; isDisabled: boolean; onSelect: (prompt: string) => void };

export function PromptChips({ hasOutfitToRefine, isDisabled, onSelect }: Props): ReactElement {
  const prompts = hasOutfitToRefine ? [...FOLLOW_UP_PROMPTS, ...OPENING_PROMPTS] : OPENING_PROMPTS;
  return (
    // The key scrolls the row back to its start when the prompts change.
    <ChipRow key={prompts[0]}>
      {prompts.map((prompt) => (
        <Chip
          key={prompt}
          variant="outline"
          label={prompt}
          isDisabled={isDisabled}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ChipRow>
  );
}
