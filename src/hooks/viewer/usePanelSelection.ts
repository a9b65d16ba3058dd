import { useState } from 'react';
import { useBackButton } from './useBackButton';

/** Tracks which of a viewer's panels is open. Android's back button closes it. */
export function usePanelSelection<Panel extends string>() {
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const closePanel = () => setOpenPanel(null);
  useBackButton(openPanel !== null, closePanel);

  /** Returns the state and the action of the toolbar item for panel. */
  function getToggle(panel: Panel) {
    return { isActive: panel === openPanel, onPress: () => setOpenPanel(panel === openPanel ? null : panel) };
  }

  return { openPanel, setOpenPanel, closePanel, getToggle };
}
