import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services/createServices';
import { use } from 'react';

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
