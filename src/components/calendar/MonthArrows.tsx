import type { ReactNode } from 'react';

import { IconButton } from '../ui/Button';

export function MonthArrows({
  variant,
  onShift,
}: {
  variant?: 'neutral';
  onShift: (monthCount: number) => void;
}): ReactNode {
  return (
    <>
      <IconButton icon="chevron-back" label="Previous month" variant={variant} onPress={() => onShift(-1)} />
      <IconButton icon="chevron-forward" label="Next month" variant={variant} onPress={() => onShift(1)} />
    </>
  );
}
