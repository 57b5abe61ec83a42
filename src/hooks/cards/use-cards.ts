import type { PaymentMethod } from '../../lib/contract/account';
import { hasCode } from '../../lib/api/api-error';
import { useChange, type Change } from '../requests/use-change';
import { useServices } from '../use-services';

function useSavedCard(): (id: string) => PaymentMethod | undefined {
  const { cover } = useServices();
  return (id) => cover.getState().home?.paymentMethods.find((card) => card.id === id);
}

/** Whatever is unpaid is tried with the card. */
export function useMakeDefaultCard(): Change<string> {
  const savedCard = useSavedCard();
  return useChange({
    call: (api, id) => api.makeDefaultCard(id),
    invalidates: ['home'],
    wasMade: (id) => savedCard(id)?.isDefault === true && savedCard(id)?.status === 'valid',
  });
}

export function useRemoveCard(): Change<string> {
  const savedCard = useSavedCard();
  return useChange({
    // An earlier try, or another phone, may have removed it already.
    call: (api, id) =>
      api.removeCard(id).catch((error: unknown) => {
        if (!hasCode(error, 'not_found')) throw error;
      }),
    invalidates: ['home'],
    wasMade: (id) => !savedCard(id),
  });
}

export function useRetryDebts(): Change<void> {
  return useChange({ call: (api) => api.retryDebts(), invalidates: ['home'] });
}
