import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { Button } from '../../ui/Button';

export function ContactInsurer(): ReactNode {
  const { open } = useNavigation();
  return <Button onClick={() => open('help')}>Contact the insurer</Button>;
}
