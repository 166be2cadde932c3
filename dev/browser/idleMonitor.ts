import type { SqlConnection } from '@/db/database';

/** A page that never stops changing, such as one with an animation, counts as idle after this. */
const MAX_WAIT_MS = 10_000;

let pendingStatementCount = 0;
let activityCount = 0;

async function trackStatement<Result>(statement: Promise<Result>): Promise<Result> {
  pendingStatementCount++;
  try {
    return await statement;
  } finally {
    pendingStatementCount--;
    activityCount++;
  }
}

/** Makes `waitUntilIdle` wait for the statements of `connection`. */
export function trackConnection(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    executeScript: (sql) => trackStatement(connection.executeScript(sql)),
    runStatement: (sql, parameters) => trackStatement(connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) => trackStatement(connection.selectRows(sql, parameters)),
  };
}

function isLoading(): boolean {
  return (
    pendingStatementCount > 0 ||
    document.fonts.status === 'loading' ||
    [...document.images].some((image) => !image.complete && image.loading !== 'lazy')
  );
}

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));
const waitForTimeout = (durationMs: number) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Resolves once nothing is loading and the DOM has not changed for `quietDurationMs` and two frames.
 * It uses the page's own timers and frames, so a slow machine delays it as much as the app.
 */
export async function waitUntilIdle(quietDurationMs: number): Promise<void> {
  const observer = new MutationObserver(() => activityCount++);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  const deadline = performance.now() + MAX_WAIT_MS;
  let previousCount: number;
  do {
    previousCount = activityCount;
    await waitForFrame();
    await waitForTimeout(quietDurationMs);
    await waitForFrame();
  } while ((activityCount !== previousCount || isLoading()) && performance.now() < deadline);
  observer.disconnect();
}
