/** The Firebase project that a build talks to. */
export interface Settings {
  apiKey: string;
  projectId: string;
  /** Where the Cloud Functions are served, without a trailing slash. */
  functionsUrl: string;
}

/** The build's settings, or the names of those that it lacks. */
export function readSettings(
  given: Partial<Settings>,
): Settings | {missing: string[]} {
  const {apiKey, projectId, functionsUrl} = given;
  if (!apiKey || !projectId) {
    const names = {
      LOTSEAL_FIREBASE_API_KEY: apiKey,
      LOTSEAL_FIREBASE_PROJECT_ID: projectId,
    };
    return {
      missing: Object.entries(names).flatMap(([name, value]) =>
        value ? [] : [name],
      ),
    };
  }
  return {
    apiKey,
    projectId,
    functionsUrl:
      functionsUrl?.replace(/\/$/, '') ||
      `https://europe-west1-${projectId}.cloudfunctions.net`,
  };
}
