import { useChange, type Change } from './use-change';

export function useMakeDefaultCard(): Change<string> {
  return useChange({ call: (api, id) => api.makeDefaultCard(id), invalidates: ['home'] });
}

export function useRemoveCard(): Change<string> {
  return useChange({ call: (api, id) => api.removeCard(id), invalidates: ['home'] });
}
