import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { EnergyEffect } from '@/lib/model';

import { DEFAULT_PRESET } from './QuickAddOptions';

/** The quick-add state that the meter shares. The typed text is not here, so typing renders only the field. */
export interface QuickAddControl {
  isOpen: boolean;
  /** True from an add until the user starts the next task or closes the panel. */
  hasJustAdded: boolean;
  preset: EnergyEffect;
  /** The task that the meter previews. It is null while `hasJustAdded`. */
  previewedTask: EnergyEffect | null;
  openPanel: () => void;
  closePanel: () => void;
  selectPreset: (preset: EnergyEffect) => void;
  finishTask: () => void;
}

export function useQuickAdd(): QuickAddControl {
  const [phase, setPhase] = useState<'closed' | 'composing' | 'added'>('closed');
  const [preset, setPreset] = useState(DEFAULT_PRESET);

  useEffect(() => {
    // Android's Back hides the keyboard without a blur.
    const subscription = Keyboard.addListener('keyboardDidHide', () => setPhase('closed'));
    return () => subscription.remove();
  }, []);

  return {
    isOpen: phase !== 'closed',
    hasJustAdded: phase === 'added',
    preset,
    previewedTask: phase === 'composing' ? preset : null,
    openPanel: () => setPhase('composing'),
    closePanel: () => setPhase('closed'),
    selectPreset(selectedPreset) {
      setPreset(selectedPreset);
      setPhase('composing');
    },
    finishTask() {
      setPreset(DEFAULT_PRESET);
      setPhase('added');
    },
  };
}
