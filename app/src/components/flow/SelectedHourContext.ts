import { createContext } from 'react';

/**
 * The index of the replayed hour; null in the live view. As a context, it moves
 * the charts' cursors without rendering the charts again.
 */
export const SelectedHourContext = createContext<number | null>(null);
