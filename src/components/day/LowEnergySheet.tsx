import { useState, type ReactNode } from 'react';

import { BAND_COLORS } from '@/constants/theme';
import { clampEnergy, getEnergyBand } from '@/lib/energy';
import { formatPercent, formatSignedEnergy } from '@/lib/numberFormat';
import { LOW_ENERGY_TITLE } from '@/lib/taskChanges';
import { recordLowEnergy } from '@/store/actions/taskActions';
import { useAppStore } from '@/store/hooks';

import { EnergySlider } from '../energy/EnergySlider';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { Caption } from '../ui/Text';
import { useSingleFlight } from '../ui/useSingleFlight';

/** `currentEnergy` must be above 0. */
export function LowEnergySheet({
  currentEnergy,
  onClose,
}: {
  currentEnergy: number;
  onClose: () => void;
}): ReactNode {
  const store = useAppStore();
  const { runAction } = useSingleFlight();
  const maxLevel = clampEnergy(currentEnergy - 1);
  // Starts near half of the current level, on a multiple of 5.
  const [energyLevel, setEnergyLevel] = useState(Math.round(maxLevel / 10) * 5);

  async function saveLevel(): Promise<void> {
    if (await recordLowEnergy(store, energyLevel)) onClose();
  }

  return (
    <Sheet
      title="I have less than this"
      subtitle="Some days start low. Set where you really are, and plan from there."
      onDismiss={onClose}
      footer={<Button label={`Set to ${formatPercent(energyLevel)}`} onPress={() => runAction(saveLevel)} />}
    >
      <EnergySlider
        label="Your real energy"
        value={energyLevel}
        valueText={formatPercent(energyLevel)}
        color={BAND_COLORS[getEnergyBand(energyLevel)].text}
        minValue={0}
        maxValue={maxLevel}
        onChange={setEnergyLevel}
      />
      <Caption style={layout.centeredText}>
        Adds “{LOW_ENERGY_TITLE}”{' '}
        {formatSignedEnergy({ kind: 'drain', energy: Math.max(0, currentEnergy - energyLevel) })} to today,
        already done.
      </Caption>
    </Sheet>
  );
}
