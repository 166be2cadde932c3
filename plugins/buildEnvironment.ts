import { z } from 'zod';

const optionalText = z
  .string()
  .trim()
  .optional()
  .transform((text) => text || undefined);
const optionalUrl = optionalText.pipe(z.url({ protocol: /^https$/ }).optional());

const buildEnvironmentSchema = z.object({
  EAS_BUILD_PROFILE: optionalText,
  EAS_PROJECT_ID: optionalText,
  APPLE_TEAM_ID: optionalText,
  GOOGLE_MAPS_API_KEY: optionalText,
  PLAY_LICENSE_KEY: optionalText,
  PRIVACY_URL: optionalUrl,
  TERMS_URL: optionalUrl,
});

/** The owner's settings, described in docs/release.md. An empty variable counts as unset. */
type BuildEnvironment = z.infer<typeof buildEnvironmentSchema>;

// Both stores reject a paywall without these links.
const REQUIRED_IN_PRODUCTION = ['PRIVACY_URL', 'TERMS_URL'] as const;

export function isProductionBuild(environment: BuildEnvironment): boolean {
  return environment.EAS_BUILD_PROFILE === 'production';
}

export function parseBuildEnvironment(
  variables: Record<string, string | undefined>,
): BuildEnvironment {
  const result = buildEnvironmentSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`invalid build environment:\n${z.prettifyError(result.error)}`);
  }
  const missingNames = REQUIRED_IN_PRODUCTION.filter((name) => result.data[name] === undefined);
  if (isProductionBuild(result.data) && missingNames.length > 0) {
    throw new Error(`EAS_BUILD_PROFILE production requires ${missingNames.join(' and ')}`);
  }
  return result.data;
}
