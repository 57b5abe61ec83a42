import { API_PREFIX } from '../../src/lib/contract/common';

export function photoUrl(id: string): string {
  return `${API_PREFIX}/photos/${id}`;
}

export const photoIdIn = (url: string): string => url.slice(photoUrl('').length);
