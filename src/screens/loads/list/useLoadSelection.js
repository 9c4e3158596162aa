import { useState } from 'react';
import { useSelector } from 'react-redux';

import { findCurrentLoad } from '../../../domain/loadGroups';
import { selectLoadRemoval } from '../../../store/loads/selectors';

/**
 * Returns `[selectedLoadId, setSelectedLoadId]` for the detail pane, starting at the current load.
 * The selection survives a status change or a removal, and resets once its load has expired.
 */
export function useLoadSelection(groups) {
  const [selectedLoadId, setSelectedLoadId] = useState(null);
  const removal = useSelector((state) => selectLoadRemoval(state, selectedLoadId));
  const isListed = groups
    .flatMap((group) => [...group.openLoads, ...group.deliveredLoads])
    .some((load) => load.id === selectedLoadId);

  const validLoadId = isListed || removal ? selectedLoadId : (findCurrentLoad(groups)?.id ?? null);
  if (validLoadId !== selectedLoadId) {
    setSelectedLoadId(validLoadId);
  }
  return [validLoadId, setSelectedLoadId];
}
