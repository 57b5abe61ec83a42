import { use } from 'react';
import { ServicesContext, type Services } from '../providers/services';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('There is no CoverProvider above this component');
  return services;
}
