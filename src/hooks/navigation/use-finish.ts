import { use } from 'react';
import { VisitContext } from '../../providers/RiderProvider';
import { useToast } from '../interaction/use-toast';
import { useNavigator } from './use-navigation';

/** Says that a screen's work is done, then goes back, or takes it off its tab if the rider is elsewhere. */
export function useFinish(): (outcome: string) => void {
  const navigator = useNavigator();
  const visit = use(VisitContext);
  const toast = useToast();
  return (outcome) => {
    toast(outcome);
    navigator.finish(visit);
  };
}
