/** A confirmation dialog stands in for biometrics. */
export const deviceLock = {
  isEnrolled: async () => true,
  authenticateUser: async (promptMessage) => window.confirm(promptMessage),
  setPreviewHidden: async () => {},
};
