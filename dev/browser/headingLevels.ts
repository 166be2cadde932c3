/**
 * Headings have no level on a phone. React Native for Web renders each as `<h1 role="heading">`,
 * which axe-core counts as level 1 only with an explicit `aria-level`.
 */
export function addHeadingLevels(): void {
  new MutationObserver(() => {
    for (const heading of document.querySelectorAll('h1[role=heading]:not([aria-level])')) {
      heading.setAttribute('aria-level', '1');
    }
  }).observe(document.body, { subtree: true, childList: true });
}
