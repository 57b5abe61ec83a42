import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { Button } from '../../ui/Button';

/** Opens Help. A sheet that would hide it closes itself in `onOpen`. */
export function ContactInsurer({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { open } = useNavigation();
  function openHelp(): void {
    onOpen?.();
    open('help');
  }
  return <Button onClick={openHelp}>Contact the insurer</Button>;
}
