export const projectId = 'demo-lotseal';
export const loopback = '127.0.0.1';
export const ports = {
  preview: 3000,
  functions: 5001,
  firestore: 8080,
  auth: 9099,
};

export const previewUrl = `http://localhost:${ports.preview}`;
export const functionsUrl = `http://${loopback}:${ports.functions}/${projectId}/europe-west1`;

export const platformKeys = {
  certification: 'dev-certification-key',
  warehouse: 'dev-warehouse-key',
};

/** Stops Google's libraries from looking for a cloud metadata server. */
export const noMetadataServer = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${loopback}:1`,
};

/** Points the Admin SDK at the emulators. */
export const emulatorEnvironment = {
  ...noMetadataServer,
  FIRESTORE_EMULATOR_HOST: `${loopback}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${loopback}:${ports.auth}`,
};
