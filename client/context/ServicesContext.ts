import type { Services } from '@/services/createServices';
import { createContext } from 'react';

export const ServicesContext = createContext<Services | null>(null);
