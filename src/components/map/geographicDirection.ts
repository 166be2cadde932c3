/** West stays on the left in a right-to-left layout. */
export const GEOGRAPHIC_DIRECTION = { direction: 'ltr' } as const;
