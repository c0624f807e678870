/** Sizes past which the phone and the server both refuse. */
export const limits = {
  notesLength: 5000,
  textLength: 200,
  photos: 10,
  photoBytes: 900 * 1024,
  stacks: 200,
  weighings: 500,
  moistureReadings: 20,
  revision: 3,
} as const;
