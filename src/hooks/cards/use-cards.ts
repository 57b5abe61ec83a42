import type { PaymentMethod } from '../../lib/contract/account';
import { hasCode } from '../../lib/api/api-error';
import { useWrite, type Write } from '../requests/use-write';
import { useServices } from '../use-services';

function useSavedCard(): (id: string) => PaymentMethod | undefined {
  const { cover } = useServices();
  return (id) => cover.getState().home?.paymentMethods.find((card) => card.id === id);
}

/** Whatever is unpaid is tried with the card. */
export function useMakeDefaultCard(): Write<string> {
  const savedCard = useSavedCard();
  return useWrite({
    call: (api, id) => api.makeDefaultCard(id),
    invalidates: ['home'],
    wasMade: (id) => savedCard(id)?.isDefault === true && savedCard(id)?.status === 'valid',
  });
}

export function useRemoveCard(): Write<string> {
  const savedCard = useSavedCard();
  return useWrite({
    // An earlier try, or another phone, may have removed it already.
    call: (api, id) =>
      api.removeCard(id).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      }),
    invalidates: ['home'],
    wasMade: (id) => !savedCard(id),
  });
}

export function useRetryDebts(): Write<void> {
  return useWrite({ call: (api) => api.retryDebts(), invalidates: ['home'] });
}
