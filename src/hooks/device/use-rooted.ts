import { useEffect, useState } from 'react';
import { isRooted } from '../../lib/platform/root';

export function useRooted(): boolean {
  const [rooted, setRooted] = useState(false);
  useEffect(() => void isRooted().then(setRooted), []);
  return rooted;
}
