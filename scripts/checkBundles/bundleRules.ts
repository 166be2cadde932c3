export const MAX_BUNDLE_BYTES = 10_000_000;

// Source maps list paths from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev\/|(src|modules)\/(.+\/)?testing\/)/;

export interface Bundle {
  sizeBytes: number;
  sources: string[];
}

/** Returns one message for each way in which `bundle` is unfit for release. */
export function findBundleViolations({ sizeBytes, sources }: Bundle): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `source ${source} is development code`);
  // Without this, a change in the format of the paths would let development code through.
  if (!sources.includes(ENTRY_SOURCE)) violations.push(`sources does not list ${ENTRY_SOURCE}`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`sizeBytes ${sizeBytes} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
