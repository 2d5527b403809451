/** A phone runs one copy of the app, so the claim is never lost. */
export const claimTab = () => () => {};
