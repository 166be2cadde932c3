export type TextDirection = 'ltr' | 'rtl';

export interface LayoutDirection {
  /**
   * Makes native layout follow `direction`. When that changes the direction, the app reloads, at
   * most once per change, so save all state first.
   */
  applyDirection(direction: TextDirection): Promise<void>;
}
