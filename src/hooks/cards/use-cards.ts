import { nullIfNotFound } from '../../lib/api/api-error';
import { useWrite, type Write } from '../requests/use-write';

/** Whatever is unpaid is tried with the card. */
export function useMakeDefaultCard(): Write<string> {
  return useWrite({
    call: (api, id) => api.makeDefaultCard(id),
    invalidates: ['home'],
    wasMade: (home, id) =>
      home.paymentMethods.some(
        (card) => card.id === id && card.isDefault && card.status === 'valid',
      ),
  });
}

export function useRemoveCard(): Write<string> {
  return useWrite({
    // An earlier try, or another phone, may have removed it already.
    call: (api, id) => api.removeCard(id).catch(nullIfNotFound),
    invalidates: ['home'],
    wasMade: (home, id) => !home.paymentMethods.some((card) => card.id === id),
  });
}

export function useRetryDebts(): Write<void> {
  return useWrite({ call: (api) => api.retryDebts(), invalidates: ['home'] });
}
