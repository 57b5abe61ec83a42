import { use } from 'react';
import { RiderContext, type RiderMemory } from '../providers/RiderProvider';

export function useRiderMemory(): RiderMemory {
  const memory = use(RiderContext);
  if (!memory) throw new Error('There is no RiderProvider above this component');
  return memory;
}
