import type { NamedControl } from '@/hooks/useControls';
import { createContext } from 'react';

/** Brings the controls to the rows past their list, so that a keystroke or a poll does not render the list. */
export const ControlsContext = createContext<NamedControl[]>([]);
